import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function TakeOverButton({ name, isPending, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { backgroundColor: colors.accentContainer }]}>
      <IconButton
        icon="hand-right-outline"
        size={21}
        color="accentText"
        label={t('common.labelledValue', { label: t('conversation.takeOver'), value: name })}
        isPending={isPending}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { marginStart: -SPACING.xs, marginEnd: SPACING.md, borderRadius: RADII.pill },
});
