const screens = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{lib,content,storage,native}/**/*.test.js'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transformIgnorePatterns: ['/node_modules/(?!(cmu-pronouncing-dictionary|expo)/)'],
    },
    screens('ios', ['<rootDir>/test/screens/**/*.test.js']),
    screens('android', ['<rootDir>/test/screens/{acceptance,navigation}.test.js']),
  ],
};
