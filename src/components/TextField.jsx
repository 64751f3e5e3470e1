import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { getTextDirection } from '../i18n/textDirection';
import { getFont } from '../theme/fonts';
import { MAX_FONT_SCALE, RADII, SPACING, TEXT_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import { IsInSheetContext } from './IsInSheetContext';

/** A labelled input with its error below it. `isUnderlined` is the look of the sign-in screens. */
export default function TextField({
  label,
  hint,
  errorText,
  icon,
  leading,
  trailing,
  isUnderlined = false,
  isTall = false,
  isCompact = false,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark, direction } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const textDirection = inputProps.value ? getTextDirection(inputProps.value) : direction;
  const alignmentDirection = inputProps.multiline ? textDirection : direction;
  const labelColor = isFocused ? 'accentText' : 'textSecondary';
  const focusColor = isFocused ? colors.primary : colors.inputBorder;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <AppText size="label" weight="medium" color={errorText ? 'danger' : labelColor}>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          isUnderlined ? styles.underline : styles.outline,
          { borderColor: errorText ? colors.danger : focusColor },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {leading}
        <Input
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isTall && styles.tallInput,
            isCompact && styles.compactInput,
            getFont('regular', textDirection),
            // Unlike Text, TextInput does not mirror its alignment.
            { color: colors.textPrimary, textAlign: alignmentDirection === 'rtl' ? 'right' : 'left' },
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(errorText || hint) && (
        <AppText role={errorText ? 'alert' : undefined} size="caption" color={errorText ? 'danger' : 'textSecondary'}>
          {errorText || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  outline: { borderWidth: 1, borderRadius: RADII.input, paddingHorizontal: 14 },
  underline: { borderBottomWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TEXT_SIZES.title.fontSize,
  },
  multilineInput: { minHeight: 76, maxHeight: 180, textAlignVertical: 'top' },
  compactInput: { minHeight: 46, maxHeight: 62 },
  tallInput: { minHeight: 200, maxHeight: 240 },
});
