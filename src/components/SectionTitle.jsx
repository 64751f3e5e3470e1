import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import AppText from './AppText';

export default function SectionTitle({ title }) {
  return (
    <AppText role="heading" weight="medium" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
