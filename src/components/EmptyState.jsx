import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of the one Button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  const { isShort } = useScreenSize();
  const spacedStyle = { marginTop: isShort ? SPACING.xs : SPACING.md };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      <IconTile icon={icon} tone={tone} size={isShort ? 56 : 96} />
      <AppText role="heading" size="heading" weight="bold" style={[styles.text, spacedStyle]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button style={spacedStyle} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  // Keeps the action clear of a floating button.
  shortContent: { paddingTop: SPACING.sm, paddingBottom: 88 },
  text: { maxWidth: 320, textAlign: 'center' },
});
