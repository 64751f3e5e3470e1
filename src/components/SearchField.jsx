import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { getFont } from '../theme/fonts';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import IconButton from './IconButton';
import { IsInSheetContext } from './IsInSheetContext';

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, isDark, isRtl, direction } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.input,
          getFont('regular', direction),
          { color: colors.textPrimary, textAlign: isRtl ? 'right' : 'left' },
        ]}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingStart: 14, borderRadius: RADII.pill },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: TEXT_SIZES.message.fontSize },
});
