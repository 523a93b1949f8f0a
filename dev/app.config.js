const { name, slug, version, scheme, userInterfaceStyle, experiments, extra } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/favicon.png'), lang: 'en-GB' },
};
