import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import AppText from './AppText';

/** One centred line in or under a short list. */
export default function ListHint({ text }) {
  return (
    <AppText size="label" color="textSecondary" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, textAlign: 'center' },
});
