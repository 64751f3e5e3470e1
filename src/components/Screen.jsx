import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';

/** The root of every screen. Content that reaches the bottom edge adds the bottom inset itself. */
export default function Screen({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
