import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';
import UserText from './UserText';

/** A form field that shows `valueText` and opens a picker. With `onClear`, a chosen value can be removed. */
export default function SelectField({ label, icon, valueText, placeholder, errorText, onPress, onClear }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const canClear = Boolean(onClear && valueText);

  return (
    <View style={styles.field}>
      <AppText size="label" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.frame, { borderColor: errorText ? colors.danger : colors.inputBorder }]}>
        <Touchable
          aria-label={t('common.labelledValue', { label, value: valueText || placeholder })}
          style={styles.value}
          onPress={() => onPress()}
        >
          {icon && <Icon name={icon} size={20} color="textSecondary" />}
          <UserText
            size="title"
            color={valueText ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            style={styles.text}
          >
            {valueText || placeholder}
          </UserText>
          {!canClear && <Icon name="chevron-down" size={16} color="textSecondary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textSecondary"
            label={t('pickers.remove', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {Boolean(errorText) && (
        <AppText role="alert" size="caption" color="danger">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.input },
  value: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  text: { flex: 1 },
});
