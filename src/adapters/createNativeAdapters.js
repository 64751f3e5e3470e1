import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';

import { createConnectivity } from './createConnectivity';
import { createFirebaseClient } from './createFirebaseClient';
import { createLayoutDirection } from './createLayoutDirection';

export function createNativeAdapters(firebaseSettings) {
  return {
    firebaseClient: createFirebaseClient(firebaseSettings, { persistence: getReactNativePersistence(AsyncStorage) }),
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    connectivity: createConnectivity(),
    layoutDirection: createLayoutDirection(AsyncStorage),
  };
}
