import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClient({ region, ...firebaseOptions }, { persistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a document with its last listener, so none remains in memory for the next user.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, region),
    functionsUrl: `https://${region}-${firebaseOptions.projectId}.cloudfunctions.net`,
  };
}
