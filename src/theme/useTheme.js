import { createContext, useContext } from 'react';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export function createTheme({ isDark, direction }) {
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, direction, isRtl: direction === 'rtl' };
}

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}
