const [logic] = require('../../jest.config').projects;

module.exports = {
  ...logic,
  displayName: 'slow',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/slow/**/*.test.js'],
  testTimeout: 900000,
};
