import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import { playSelectionHaptic } from './haptics';
import Touchable from './Touchable';

const MAX_REGULAR_OPTION_COUNT = 3;

/** Each option is `{ value, label, trailing? }`. Options that are wider than the control scroll. */
export default function SegmentedControl({ options, value, onChange, style }) {
  const { colors } = useTheme();
  const isCompact = useScreenSize().isNarrow && options.length > MAX_REGULAR_OPTION_COUNT;
  const selectedStyle = { backgroundColor: colors.background, boxShadow: `0 1px 3px ${colors.shadow}` };

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surface }, style]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              style={styles.target}
              onPress={() => selectOption(option)}
            >
              <View style={[styles.segment, isCompact && styles.compactSegment, isSelected && selectedStyle]}>
                <AppText
                  size={isCompact ? 'caption' : 'body'}
                  weight="medium"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                >
                  {option.label}
                </AppText>
                {option.trailing}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  options: { flexGrow: 1, paddingHorizontal: 3 },
  target: { flexGrow: 1, paddingVertical: 3 },
  segment: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compactSegment: { gap: SPACING.xs, paddingHorizontal: 6 },
});
