import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of the one Button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={96} />
      <AppText role="heading" size="heading" weight="bold" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button style={styles.spaced} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { maxWidth: 320, textAlign: 'center' },
  spaced: { marginTop: SPACING.md },
});
