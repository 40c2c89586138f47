const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's fetch classes, which jest-expo replaces, so that phoneSetup.js can restore them. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
  }
};
