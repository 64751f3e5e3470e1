import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns the date, duration and number formatters of the current language. */
export function useFormatters() {
  return useContext(FormattersContext);
}
