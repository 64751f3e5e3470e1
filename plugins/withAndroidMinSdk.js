const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withAndroidMinSdk(appConfig, { minSdkVersion }) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'android.minSdkVersion',
      String(minSdkVersion),
    );
    return config;
  });
};
