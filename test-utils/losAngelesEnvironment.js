const PhoneEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

/** Runs a test file in Los Angeles time. A test's own `process.env` is a copy, which Date ignores. */
module.exports = class LosAngelesEnvironment extends PhoneEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    process.env.TZ = "America/Los_Angeles";
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
