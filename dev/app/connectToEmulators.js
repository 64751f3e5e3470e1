import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getPorts, getUrls, LOOPBACK_HOST, PROJECT_ID, REGION } from '../environment.js';

export const DEV_FIREBASE_SETTINGS = {
  apiKey: 'development',
  appId: 'development',
  projectId: PROJECT_ID,
  region: REGION,
};

export function connectToEmulators(firebaseClient, { host = LOOPBACK_HOST, basePort }) {
  const { auth, firestore, functions } = firebaseClient;
  const ports = getPorts(basePort);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  firebaseClient.functionsUrl = getUrls(basePort, host).functionsUrl;
}
