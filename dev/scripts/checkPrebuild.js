import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CommandError, runCommand } from './commands.js';

// Checks the native projects that `expo prebuild` wrote into the directory given as the first argument.

const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/com/dostika/app/MainActivity.kt';
const IOS_BACKGROUND_MODES = ['voip', 'audio'];
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'INTERNET',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_FULL_SCREEN_INTENT',
];

// Each requirement is `[description, isMet]`.

function listIosRequirements(readText) {
  const infoPlist = readText('ios/Dostika/Info.plist');
  const backgroundModes = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';
  return [
    ...IOS_BACKGROUND_MODES.map((mode) => [`UIBackgroundModes has ${mode}`, backgroundModes.includes(`>${mode}<`)]),
    [
      'NSMicrophoneUsageDescription mentions calls',
      /<key>NSMicrophoneUsageDescription<\/key>\s*<string>[^<]*calls/.test(infoPlist),
    ],
    ['The entitlements have aps-environment', readText('ios/Dostika/Dostika.entitlements').includes('aps-environment')],
  ];
}

function listAndroidRequirements(readText) {
  const appManifest = readText('android/app/src/main/AndroidManifest.xml');
  // Gradle merges the library's manifest into the app's, which can remove its entries.
  const libraryManifest = readText('node_modules/expo-callkit-telecom/android/src/main/AndroidManifest.xml');
  const permissionTags = `${appManifest}${libraryManifest}`.match(/<uses-permission [^>]*>/g);

  function hasPermission(name) {
    const tags = permissionTags.filter((tag) => tag.includes(`"android.permission.${name}"`));
    return tags.length > 0 && !tags.some((tag) => tag.includes('tools:node="remove"'));
  }

  return [
    ...ANDROID_PERMISSIONS.map((name) => [`The manifest has permission ${name}`, hasPermission(name)]),
    [
      "expo-notifications' messaging service is removed, so that call pushes reach the call library's",
      /ExpoFirebaseMessagingService"[^>]*tools:node="remove"/.test(appManifest),
    ],
    [
      'Back moves the app to the background',
      readText(MAIN_ACTIVITY_PATH).includes('if (moveTaskToBack(false)) return'),
    ],
    ['minSdkVersion is 26', /^android\.minSdkVersion=26$/m.test(readText('android/gradle.properties'))],
    ['No activity of the app shows over the lock screen', !appManifest.includes('showWhenLocked')],
  ];
}

await runCommand(async () => {
  const [projectDirectory] = process.argv.slice(2);
  if (!projectDirectory) {
    throw new CommandError('Usage: node dev/scripts/checkPrebuild.js <project directory>');
  }
  const readText = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const requirements = [...listIosRequirements(readText), ...listAndroidRequirements(readText)];
  const unmetDescriptions = requirements.filter(([, isMet]) => !isMet).map(([description]) => description);
  if (unmetDescriptions.length > 0) {
    throw new CommandError(['The native projects do not meet these requirements:', ...unmetDescriptions].join('\n- '));
  }
  console.log(`The native projects meet all ${requirements.length} requirements.`);
});
