import { StyleSheet, View } from 'react-native';

import { TONES } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusPill({ label, icon, tone = 'neutral', maxWidth = 160 }) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];

  return (
    <View style={[styles.pill, { maxWidth, backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText size="caption" weight="medium" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
