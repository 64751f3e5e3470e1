import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** A label with `valueText`, or with `children` that show the same value. */
export default function PropertyRow({
  icon,
  label,
  valueText,
  isAlert = false,
  isDisabled,
  isPending,
  onPress,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      hasHighlight
      aria-label={t('common.labelledValue', { label, value: valueText })}
      aria-busy={isPending}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children ?? (
        <UserText size="message" weight="medium" color={isAlert ? 'danger' : 'textPrimary'} numberOfLines={1}>
          {valueText}
        </UserText>
      )}
      {isPending && <ActivityIndicator color={colors.primary} />}
      {!isPending && !isDisabled && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 14 },
  label: { flexGrow: 1, marginStart: SPACING.xs },
});
