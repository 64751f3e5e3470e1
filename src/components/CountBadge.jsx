import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

export default function CountBadge({ count, isSmall = false }) {
  const { colors } = useTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, isSmall && styles.smallBadge, { backgroundColor: colors.primary }]}>
      <AppText size={isSmall ? 'micro' : 'caption'} weight="bold" color="onPrimary" textDirection="ltr">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallBadge: { minWidth: 18, minHeight: 18, paddingHorizontal: 4 },
});
