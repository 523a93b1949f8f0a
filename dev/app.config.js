const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png', lang: 'en-GB' },
};
