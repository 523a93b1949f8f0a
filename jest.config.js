const [untransformed, ...neverTransformed] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

const screens = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  // With the React Compiler, as the app ships.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(@gorhom|'), ...neverTransformed],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  // The default is one worker on a two-core machine.
  maxWorkers: 2,
  // With a cold cache, the first screen test also transforms React Native.
  testTimeout: 300000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{lib,content,storage,stores,native}/**/*.test.js'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transformIgnorePatterns: ['/node_modules/(?!(cmu-pronouncing-dictionary|expo)/)'],
    },
    screens('ios', ['<rootDir>/test/screens/**/*.test.js']),
    screens('android', ['<rootDir>/test/screens/{acceptance,accessibility,navigation}.test.js']),
  ],
};
