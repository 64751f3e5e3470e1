import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import KeyboardAvoidingArea from './KeyboardAvoidingArea';

/** Scrolling fields above a `footer` with the main button, which stays above the keyboard. */
export default function FormLayout({ footer, horizontalPadding = SPACING.lg, children }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingArea>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, { paddingHorizontal: horizontalPadding }]}
      >
        {children}
      </ScrollView>
      <View
        style={[styles.footer, { paddingHorizontal: horizontalPadding, paddingBottom: insets.bottom + SPACING.md }]}
      >
        {footer}
      </View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
