import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createConnectivity } from './createConnectivity';
import { createDatabase } from './createDatabase';
import { createFirebaseClient } from './createFirebaseClient';
import { createLayoutDirection } from './createLayoutDirection';
import { createPushGateway } from './createPushGateway';

/** The adapters whose libraries run on every platform. */
export function createPortableAdapters(firebaseSettings, persistence) {
  const adapters = {
    firebaseClient: createFirebaseClient(firebaseSettings, { persistence }),
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    connectivity: createConnectivity(),
    database: createDatabase(),
    layoutDirection: createLayoutDirection(AsyncStorage),
  };
  return { ...adapters, pushGateway: createPushGateway(adapters) };
}
