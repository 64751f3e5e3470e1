const { withMainActivity } = require('expo/config-plugins');

const METHOD_START = 'override fun invokeDefaultOnBackPressed() {';
const BACKGROUND_STATEMENT = 'if (moveTaskToBack(false)) return';

/** From Android 12, Back destroys a root activity that a notification started, which would end a running call. */
module.exports = function withBackToBackground(appConfig) {
  return withMainActivity(appConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(BACKGROUND_STATEMENT)) {
      config.modResults.contents = contents.replace(METHOD_START, `${METHOD_START}\n      ${BACKGROUND_STATEMENT}`);
    }
    return config;
  });
};
