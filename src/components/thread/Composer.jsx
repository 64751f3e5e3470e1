import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { getTextDirection } from '../../i18n/textDirection';
import { getFont } from '../../theme/fonts';
import { MAX_FONT_SCALE, TEXT_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import ComposerFrame from './ComposerFrame';

/**
 * While there is an `errorText`, it is shown and sending is disabled. `leading` and `trailing` are buttons within the
 * field. With `onRecord`, an empty composer shows the microphone instead of Send.
 */
export default function Composer({
  inputRef,
  autoFocus,
  text,
  placeholder,
  errorText,
  header,
  leading,
  trailing,
  isNote,
  hasFiles = false,
  onChangeText,
  onSend,
  onRecord,
}) {
  const { t } = useTranslation();
  const { colors, isDark, direction } = useTheme();
  const isEmpty = text.trim() === '' && !hasFiles;
  const textDirection = text ? getTextDirection(text) : direction;
  const action =
    isEmpty && onRecord
      ? { icon: 'mic', label: t('voiceNotes.record'), ignoresDoubleTap: true, onPress: onRecord }
      : { icon: 'send', label: t('thread.send'), isDisabled: isEmpty || Boolean(errorText), onPress: onSend };

  return (
    <ComposerFrame header={header} errorText={errorText} isNote={isNote} action={action}>
      {leading}
      <View style={[styles.field, !leading && styles.startInset, !trailing && styles.endInset]}>
        {/* An invisible copy sizes the field, so that it also shrinks when the text is cleared from code. */}
        <AppText aria-hidden size="title" textDirection={textDirection} style={[styles.inputText, styles.sizer]}>
          {`${text || placeholder}\u200B`}
        </AppText>
        <TextInput
          ref={inputRef}
          multiline
          autoFocus={autoFocus}
          aria-label={isNote ? t('internalNotes.title') : t('thread.messageInput')}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            StyleSheet.absoluteFill,
            styles.inputText,
            TEXT_SIZES.title,
            getFont('regular', textDirection),
            { color: colors.textPrimary, textAlign: textDirection === 'rtl' ? 'right' : 'left' },
          ]}
          onChangeText={onChangeText}
        />
      </View>
      {trailing}
    </ComposerFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, maxHeight: 112, overflow: 'hidden' },
  startInset: { marginStart: 14 },
  endInset: { marginEnd: 14 },
  inputText: { paddingHorizontal: 0, paddingTop: 11, paddingBottom: 11, textAlignVertical: 'top' },
  sizer: { opacity: 0 },
});
