const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only code out here can change the time zone. */
module.exports = class extends TestEnvironment {
  original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.original === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.original;
    }
    await super.teardown();
  }
};
