import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';

/** Shows `content`, when there is any, under the status bar and pushes `children` down. */
export default function TopStrip({ content, color, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = Boolean(content);
  const remainingInsets = useMemo(() => (isVisible ? { ...insets, top: 0 } : insets), [isVisible, insets]);

  return (
    <View style={styles.container}>
      {isVisible && <View style={{ paddingTop: insets.top, backgroundColor: colors[color] }}>{content}</View>}
      <SafeAreaInsetsContext.Provider value={remainingInsets}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
