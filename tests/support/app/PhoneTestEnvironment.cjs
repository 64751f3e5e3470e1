const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const FAILURES_BEFORE_BAIL = 3;
const NODE_GLOBAL_NAMES = ['fetch', 'Headers', 'Request', 'Response', 'AbortController', 'AbortSignal'];

module.exports = class PhoneTestEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.remainingFailureCount = config.globalConfig.bail ? FAILURES_BEFORE_BAIL : Infinity;
    // jest-expo replaces fetch with a stub; setUpRuntime restores these.
    this.global.nodeGlobals = Object.fromEntries(NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]));

    // A test has only a copy of process.env, which does not affect Date.
    this.global.setDeviceTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };

    // Firebase leaves long timers behind, which would keep Jest running.
    const { setTimeout: startTimer } = this.global;
    this.global.setTimeout = (...timerArguments) => startTimer(...timerArguments).unref();
    this.keepAliveTimer = setInterval(Date.now, 1000);
  }

  // Jest applies --bail only between files, and each further test of a broken app would wait for its timeout.
  handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') {
      this.remainingFailureCount -= 1;
    } else if (name === 'test_start' && this.remainingFailureCount <= 0) {
      test.mode = 'skip';
    }
  }

  async teardown() {
    clearInterval(this.keepAliveTimer);
    await super.teardown();
  }
};
