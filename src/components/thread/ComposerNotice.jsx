import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import IconButton from '../IconButton';

/** A strip above the composer, such as the quoted message. With `onClose` it can be dismissed. */
export default function ComposerNotice({ palette, closeLabel, onClose, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: colors[palette.background] }]}>
      <View style={styles.content}>{children}</View>
      {onClose && <IconButton icon="close" size={20} color="textSecondary" label={closeLabel} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.lg },
  content: { flex: 1, paddingStart: SPACING.md, paddingTop: 6, paddingBottom: SPACING.sm },
});
