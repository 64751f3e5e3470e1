import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import { playSelectionHaptic } from './haptics';
import Touchable from './Touchable';

/** Each option is `{ value, label, trailing? }`. */
export default function SegmentedControl({ options, value, onChange, style }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.background, boxShadow: `0 1px 3px ${colors.shadow}` };

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surface }, style]}>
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
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                weight="medium"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {option.trailing}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: RADII.pill },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
  segment: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
