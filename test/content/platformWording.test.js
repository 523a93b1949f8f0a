function loadContent(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, select: (options) => options[platform] ?? options.default },
  }));
  const { PLATFORM_LICENCES } = require('@/content/platformLicences');
  return {
    help: JSON.stringify([require('@/content/settingsGuides'), require('@/content/privacyPolicy')]),
    notices: PLATFORM_LICENCES.flatMap(({ packages }) => packages)
      .map(({ name, copyright }) => `${name} ${copyright}`)
      .join('\n'),
  };
}

test.each([
  ['ios', /App Store/, /Android|Google/],
  ['android', /Google Play/, /Apple|App Store|iCloud/],
])('the help and privacy policy on %s name only that platform', (platform, expected, forbidden) => {
  const { help } = loadContent(platform);

  expect(help).toMatch(expected);
  expect(help).not.toMatch(forbidden);
});

test("Android's libraries are credited on Android only", () => {
  expect(loadContent('android').notices).toMatch(/AndroidX/);
  expect(loadContent('ios').notices).not.toMatch(/Android/i);
});
