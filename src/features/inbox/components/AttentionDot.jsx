import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** Marks a header button behind which something is new. */
export default function AttentionDot() {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.background }]} />;
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 8, end: 9, width: 13, height: 13, borderWidth: 2, borderRadius: RADII.pill },
});
