import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { SPACING } from '../theme/metrics';

/** Labelled full-width rows within a form, whose side padding they cancel. */
export default function RowGroup({ label, children }) {
  return (
    <View>
      <AppText size="label" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, marginTop: SPACING.xs },
});
