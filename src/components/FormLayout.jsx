import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** Scrolling fields above a `footer` with the main button. The footer and the focused field stay above the keyboard. */
export default function FormLayout({ footer, horizontalPadding = SPACING.lg, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.form}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, { paddingHorizontal: horizontalPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[
          styles.footer,
          {
            backgroundColor: colors.background,
            paddingHorizontal: horizontalPadding,
            paddingBottom: insets.bottom + SPACING.md,
          },
        ]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
