import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import { IsInSheetContext } from './IsInSheetContext';
import Touchable from './Touchable';

/** With `hasMenu` it opens a choice; otherwise it is one. */
export default function Chip({ label, icon, isActive = false, hasMenu = false, ...props }) {
  const { colors } = useTheme();
  // On a dark sheet the plain border is invisible.
  const borderColor = useContext(IsInSheetContext) ? colors.inputBorder : colors.border;
  const foreground = isActive ? 'accentText' : 'textSecondary';
  const activeStyle = { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer };

  return (
    <Touchable aria-selected={isActive} style={styles.target} {...props}>
      <View style={[styles.chip, isActive ? activeStyle : { borderColor }]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <AppText size="label" weight="medium" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
