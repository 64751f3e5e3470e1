import { createContext } from 'react';

/** A nested Pressable takes the whole gesture, so a Touchable falls back to its container's long press handler. */
export const LongPressContext = createContext(undefined);
