import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';

export default function SheetBody({ children }) {
  const { isShort } = useScreenSize();

  return <View style={[styles.body, { gap: isShort ? SPACING.sm : SPACING.lg }]}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg },
});
