import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';

/** A centred line in a thread: a day or an event. */
export default function ThreadNotice({ text, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: colors.incomingBubble }, style]}>
      <AppText size="caption" weight="medium" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADII.md,
  },
  text: { textAlign: 'center' },
});
