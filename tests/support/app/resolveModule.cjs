const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_CLIENT_PATTERN = /^(firebase|@firebase)\//;

// Phone tests also load the server's packages, to arrange data. Those need their Node builds, while the Firebase
// client must resolve to its React Native build.
module.exports = function resolveModule(request, options) {
  const conditions = FIREBASE_CLIENT_PATTERN.test(request) ? options.conditions : options.conditions?.concat('node');
  return resolveForReactNative(request, { ...options, conditions });
};
