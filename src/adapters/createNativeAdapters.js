import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createLayoutDirection } from './createLayoutDirection';
import { createPortableAdapters } from './createPortableAdapters';
import { createSystemNotifications } from './createSystemNotifications';
import DateTimePicker from './DateTimePicker';

export function createNativeAdapters(firebaseSettings) {
  return {
    ...createPortableAdapters(firebaseSettings, getReactNativePersistence(AsyncStorage)),
    DateTimePicker,
    layoutDirection: createLayoutDirection(AsyncStorage),
    systemNotifications: createSystemNotifications(),
  };
}
