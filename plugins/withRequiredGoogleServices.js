const { withDangerousMod } = require('expo/config-plugins');

/** expo-callkit-telecom starts Firebase Cloud Messaging at launch, which throws in an app without that file. */
module.exports = function withRequiredGoogleServices(appConfig) {
  return withDangerousMod(appConfig, [
    'android',
    (config) => {
      if (!config.android.googleServicesFile) {
        throw new Error("Set GOOGLE_SERVICES_FILE to the path of the Android app's google-services.json");
      }
      return config;
    },
  ]);
};
