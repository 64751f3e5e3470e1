import { readFirebaseSettings } from './readFirebaseSettings';

test('names the settings that the build lacks', () => {
  jest.replaceProperty(process, 'env', { FIREBASE_API_KEY: 'key', FIREBASE_REGION: 'europe-west1' });
  const appConfig = require('../../app.config');

  expect(() => readFirebaseSettings(appConfig)).toThrow('missing the settings FIREBASE_APP_ID, FIREBASE_PROJECT_ID');
});
