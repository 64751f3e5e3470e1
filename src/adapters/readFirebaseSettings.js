/** Returns the Firebase settings that app.config.js embedded at build time. */
export function readFirebaseSettings({ extra: { firebase, missingSettingNames } }) {
  if (missingSettingNames.length > 0) {
    throw new Error(`This build is missing the settings ${missingSettingNames.join(', ')}`);
  }
  return firebase;
}
