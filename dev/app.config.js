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
  web: { favicon: require.resolve('../assets/favicon.png'), lang: 'en-GB' },
};
