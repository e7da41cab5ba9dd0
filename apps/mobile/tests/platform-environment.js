const ReactNativeEnvironment = require(
  require('jest-expo/jest-preset').testEnvironment,
);

/** Keeps Node's networking, which jest-expo replaces with stubs, for platform-setup.js. */
module.exports = class PlatformEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams };
  }
};
