const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NODE_GLOBAL_NAMES = ['fetch', 'Headers', 'Request', 'Response', 'AbortController', 'AbortSignal'];

module.exports = class PhoneTestEnvironment extends ReactNativeEnvironment {
  constructor(...constructorArguments) {
    super(...constructorArguments);
    // jest-expo replaces fetch with a stub; setUpRuntime restores these.
    this.global.nodeGlobals = Object.fromEntries(NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]));

    // Firebase leaves long timers behind, which would keep Jest running.
    const { setTimeout: startTimer } = this.global;
    this.global.setTimeout = (...timerArguments) => startTimer(...timerArguments).unref();
    this.keepAliveTimer = setInterval(Date.now, 1000);
  }

  async teardown() {
    clearInterval(this.keepAliveTimer);
    await super.teardown();
  }
};
