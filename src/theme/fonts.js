import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const FONT_ASSETS = {
  Poppins_700Bold,
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_600SemiBold,
  Roboto_700Bold,
  ...Ionicons.font,
};

export const WORDMARK_FONT = { fontFamily: 'Poppins_700Bold' };

export const MONOSPACE_FONT = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

const ROBOTO_FONTS = {
  regular: { fontFamily: 'Roboto_400Regular' },
  medium: { fontFamily: 'Roboto_500Medium' },
  semibold: { fontFamily: 'Roboto_600SemiBold' },
  bold: { fontFamily: 'Roboto_700Bold' },
};

export const SYSTEM_FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  semibold: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '700' },
};

/** Roboto has no right-to-left scripts, and its fallback glyphs lose their weight, so those use the system font. */
export function getFont(weight, textDirection) {
  return (textDirection === 'rtl' ? SYSTEM_FONTS : ROBOTO_FONTS)[weight];
}
