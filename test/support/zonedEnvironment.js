const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which dates do not follow. */
module.exports = class extends TestEnvironment {
  homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
