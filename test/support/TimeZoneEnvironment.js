const { TestEnvironment } = require('jest-environment-node');

const originalTimeZone = process.env.TZ;

/** Provides `setTimeZone(name)`. A test cannot assign TZ itself, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = originalTimeZone;
    await super.teardown();
  }
};
