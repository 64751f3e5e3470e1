import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** A day's number. A dot marks a day with items, in red when a task is overdue. */
export default function DayButton({ number, label, isSelected, isToday, hasItems, hasOverdueTask, onPress }) {
  const { colors } = useTheme();
  const unselectedColor = isToday ? 'accentText' : 'textPrimary';

  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.button} onPress={() => onPress()}>
      <View
        // Android drops the radius of a flattened view that gains a background later.
        collapsable={false}
        style={[
          styles.circle,
          isToday && { backgroundColor: colors.accentContainer },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          size="message"
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          textDirection="ltr"
        >
          {number}
        </AppText>
      </View>
      {hasItems && <View style={[styles.dot, { backgroundColor: hasOverdueTask ? colors.danger : colors.primary }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', height: MIN_TOUCH_SIZE + 2, alignItems: 'center', gap: 2, paddingTop: 2 },
  circle: { width: 34, height: 34, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
});
