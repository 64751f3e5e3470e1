import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import { SPACING } from '../../../theme/metrics';

/** A form field that chooses one of a few `values`. */
export default function ChipChoice({ label, hint, values, value, getLabel, onChange }) {
  return (
    <View>
      <AppText size="label" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {values.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            label={getLabel(option)}
            isActive={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      {Boolean(hint) && (
        <AppText size="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
