import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** The outlined fields of one button or card. */
export default function FieldGroup({ title, onRemove, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="group" aria-label={title} style={[styles.group, { borderColor: colors.border }]}>
      <View style={styles.heading}>
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="textSecondary"
            label={t('pickers.remove', { label: title })}
            onPress={onRemove}
          />
        )}
      </View>
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: RADII.lg },
  heading: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md },
  title: { flex: 1 },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
