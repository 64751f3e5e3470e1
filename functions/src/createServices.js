import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSecretCipher } from './security/createSecretCipher.js';

const REQUIRED_SETTING_NAMES = ['encryptionKey', 'metaAppSecret', 'metaVerifyToken'];

/** Returns the dependencies that every operation, webhook and job receives. */
export function createServices({ firebaseApp, settings, createGateways, logger }) {
  const missingNames = REQUIRED_SETTING_NAMES.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing function settings: ${missingNames.join(', ')}`);
  }
  const firestore = getFirestore(firebaseApp);
  const auth = getAuth(firebaseApp);
  return {
    firestore,
    auth,
    secretCipher: createSecretCipher(settings.encryptionKey),
    settings,
    gateways: createGateways({ auth, firestore, logger }),
    logger,
    getNow: Date.now,
  };
}
