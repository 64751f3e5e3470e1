import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/metrics';

export default function SheetBody({ children }) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
