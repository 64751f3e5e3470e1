import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTextDirection } from '../../i18n/textDirection';
import { getFont } from '../../theme/fonts';
import { MAX_FONT_SCALE, RADII, SPACING, TEXT_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Banner from '../Banner';
import Icon from '../Icon';
import Touchable from '../Touchable';

const HEIGHT = 52;

/** While there is an `errorText`, it is shown and sending is disabled. */
export default function Composer({ text, placeholder, errorText, onChangeText, onSend }) {
  const { t } = useTranslation();
  const { colors, isDark, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const canSend = text.trim() !== '' && !errorText;
  const textDirection = text ? getTextDirection(text) : direction;

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {errorText && <Banner message={errorText} />}
      <View style={styles.controls}>
        <View style={[styles.field, { backgroundColor: colors.incomingBubble }]}>
          {/* An invisible copy sizes the field, so that it also shrinks when the text is cleared from code. */}
          <AppText aria-hidden size="title" textDirection={textDirection} style={[styles.inputText, styles.sizer]}>
            {`${text}\u200B`}
          </AppText>
          <TextInput
            multiline
            aria-label={t('thread.messageInput')}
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
        <Touchable
          aria-label={t('thread.send')}
          disabled={!canSend}
          style={[styles.sendButton, { backgroundColor: canSend ? colors.primary : colors.incomingBubble }]}
          onPress={() => onSend()}
        >
          <Icon name="send" size={21} color={canSend ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: 2 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1, minHeight: HEIGHT, maxHeight: 120, borderRadius: HEIGHT / 2, overflow: 'hidden' },
  inputText: { paddingHorizontal: 18, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
  sizer: { opacity: 0 },
  sendButton: {
    width: HEIGHT,
    height: HEIGHT,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
