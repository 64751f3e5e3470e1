import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function ChartCard({ title, trailing, isEmpty, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <View style={styles.header}>
        <AppText role="heading" size="title" weight="semibold" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {isEmpty ? <AppText color="textSecondary">{t('teamOverview.noData')}</AppText> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.lg,
  },
  header: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
