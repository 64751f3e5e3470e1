import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import SectionTitle from '../../../components/SectionTitle';
import SkeletonList from '../../../components/SkeletonList';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';
import { useTheme } from '../../../theme/useTheme';
import CalendarItemRow from './CalendarItemRow';
import MonthGrid from './MonthGrid';

/** The month's grid above the items of the selected day. `query` is the result of useCalendarDays. */
export default function MonthView({ query, selectedDay, now, onSelectDay, onCreate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDay } = useFormatters();
  const { isShort } = useScreenSize();

  const header = (
    <>
      <MonthGrid days={query.days} selectedDay={selectedDay} now={now} onSelectDay={onSelectDay} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <SectionTitle title={formatFullDay(selectedDay.start)} />
    </>
  );
  const emptyDay =
    query.status === 'loading' ? (
      <SkeletonList rowCount={2} />
    ) : (
      <View style={styles.empty}>
        {!isShort && <IconTile icon="calendar-outline" size={56} />}
        <AppText color="textSecondary">{t('calendar.emptyDay')}</AppText>
        <Button variant="tonal" label={t('calendar.create')} onPress={onCreate} />
      </View>
    );

  return (
    <FlatList
      data={selectedDay.items}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyDay}
      renderItem={({ item }) => <CalendarItemRow item={item} now={now} />}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the last row clear of the floating button and the home bar.
  content: { paddingBottom: 130 },
  divider: { height: 1, marginTop: SPACING.xs },
  empty: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
