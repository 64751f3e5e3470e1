import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** Chooses the draft `file` of a media header, whose `kind` is `image`, `video` or `document`. */
export default function TemplateMediaField({ label, errorText, kind, file, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pickFiles, isPicking } = useFilePicker({ selectionLimit: 1, onPick: ([pickedFile]) => onChange(pickedFile) });
  const text = file?.name ?? t('templatePicker.chooseFile');

  return (
    <View style={styles.field}>
      <AppText size="label" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: text })}
        style={[styles.button, { borderColor: errorText ? colors.danger : colors.inputBorder }]}
        onPress={() => pickFiles(kind === 'document' ? 'documents' : 'gallery')}
      >
        <Icon name={file ? 'swap-horizontal' : 'add-circle-outline'} size={22} color="accentText" />
        <UserText size="title" color={file ? 'textPrimary' : 'accentText'} numberOfLines={1}>
          {text}
        </UserText>
        {isPicking && <ActivityIndicator color={colors.primary} />}
      </Touchable>
      {errorText && (
        <AppText role="alert" size="caption" color="danger">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
