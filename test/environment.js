const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes the worker's time zone. A test's own `process.env` is a copy, which Node's `Date` does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone = 'Europe/London') => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone();
  }
};
