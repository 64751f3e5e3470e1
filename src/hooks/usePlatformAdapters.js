import { createContext, useContext } from 'react';

export const PlatformAdaptersContext = createContext(null);

export function usePlatformAdapters() {
  return useContext(PlatformAdaptersContext);
}
