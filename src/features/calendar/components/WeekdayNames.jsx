import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';

export default function WeekdayNames() {
  const { weekdayNames } = useFormatters();
  return (
    <View aria-hidden style={styles.row}>
      {weekdayNames.map((name, index) => (
        <AppText key={index} size="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.xs },
  name: { flex: 1, textAlign: 'center' },
});
