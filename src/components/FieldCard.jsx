import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** An outlined group of ListRows on a detail screen. */
export default function FieldCard({ children }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.lg,
    overflow: 'hidden',
  },
});
