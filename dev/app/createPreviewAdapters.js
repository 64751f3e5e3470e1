import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { createConnectivity } from '../../src/adapters/createConnectivity';
import { createFirebaseClient } from '../../src/adapters/createFirebaseClient';
import { createFakeLayoutDirection } from '../fakes/createFakeLayoutDirection';

/** The browser preview uses each production adapter that can run there, and a fake for the rest. */
export function createPreviewAdapters(firebaseSettings) {
  return {
    firebaseClient: createFirebaseClient(firebaseSettings, { persistence: browserLocalPersistence }),
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    connectivity: createConnectivity(),
    layoutDirection: createFakeLayoutDirection(),
  };
}
