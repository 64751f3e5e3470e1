const withAndroidMinSdk = require('./plugins/withAndroidMinSdk');
const withBackToBackground = require('./plugins/withBackToBackground');
const withRequiredGoogleServices = require('./plugins/withRequiredGoogleServices');
const permissionPrompts = require('./src/i18n/permissionPrompts.json');

const FIREBASE_SETTING_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  appId: 'FIREBASE_APP_ID',
  projectId: 'FIREBASE_PROJECT_ID',
  region: 'FIREBASE_REGION',
};

// The stores refuse a build whose number they already have.
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#028578';
const MICROPHONE_PERMISSION = permissionPrompts.en.NSMicrophoneUsageDescription;
const applicationId = process.env.APPLICATION_ID ?? 'com.dostika.app';

const firebase = Object.fromEntries(
  Object.entries(FIREBASE_SETTING_NAMES).map(([key, settingName]) => [key, process.env[settingName] ?? '']),
);
const missingSettingNames = Object.values(FIREBASE_SETTING_NAMES).filter((settingName) => !process.env[settingName]);

const appConfig = {
  name: 'Dostika',
  slug: 'dostika',
  scheme: 'dostika',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(permissionPrompts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // WebRTC needs the first two, and punctual reminders the third. Their libraries declare none.
    permissions: ['ACCESS_NETWORK_STATE', 'MODIFY_AUDIO_SETTINGS', 'SCHEDULE_EXACT_ALARM'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-callkit-telecom',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        sounds: ['./assets/ringback.wav'],
        defaultDialtone: 'ringback.wav',
      },
    ],
    'expo-font',
    'expo-sqlite',
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionPrompts.en.NSCameraUsageDescription,
        photosPermission: permissionPrompts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    // Its `supportsRTL` option would reset the direction to the device's at every start, overriding the user's language.
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
  extra: { firebase, missingSettingNames },
};

// expo-callkit-telecom uses Android 8 APIs at launch, and does not raise React Native's default of 24.
module.exports = withAndroidMinSdk(withBackToBackground(withRequiredGoogleServices(appConfig)), { minSdkVersion: 26 });
