import { DAYS_PER_WEEK, isWithinDay } from '@dostika/domain/calendarLayout';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Banner from '../../../components/Banner';
import { getNextFullHour } from '../../../components/DateTimeField';
import FloatingButton from '../../../components/FloatingButton';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import StaleDataBanner from '../../../components/StaleDataBanner';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import MonthView from '../components/MonthView';
import SwipePager from '../components/SwipePager';
import TimelineView from '../components/TimelineView';
import { useCalendarDays } from '../hooks/useCalendarDays';
import { useOverdueTasks } from '../hooks/useOverdueTasks';

const VIEWS = ['day', 'week', 'month'];
const DEFAULT_START_HOUR = 9;

function getWeek(days, day) {
  const firstIndex = Math.floor(days.indexOf(day) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return days.slice(firstIndex, firstIndex + DAYS_PER_WEEK);
}

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const [view, setView] = useState('month');
  const [selectedTime, setSelectedTime] = useState(now);
  const query = useCalendarDays(selectedTime);
  const overdueCount = useOverdueTasks(now).documents.length;
  const selectedDay = query.days.find((day) => isWithinDay(day, selectedTime));
  const defaultStart = isWithinDay(selectedDay, now)
    ? getNextFullHour(now)
    : moment(selectedDay.start).hour(DEFAULT_START_HOUR).valueOf();

  function stepPeriod(stepCount) {
    setSelectedTime((time) => moment(time).add(stepCount, view).valueOf());
  }

  function selectDay(day) {
    setSelectedTime(day.start);
    if (view === 'week') {
      setView('day');
    }
  }

  function openForm(start = defaultStart) {
    navigation.navigate('CalendarItemForm', { start });
  }

  const actions = (
    <>
      <IconButton icon="chevron-back" size={20} label={t('calendar.previous')} onPress={() => stepPeriod(-1)} />
      <IconButton icon="chevron-forward" size={20} label={t('calendar.next')} onPress={() => stepPeriod(1)} />
      <IconButton icon="today-outline" size={22} label={t('time.today')} onPress={() => setSelectedTime(now)} />
    </>
  );
  const viewProps = { now, onSelectDay: selectDay, onCreate: openForm };

  return (
    <Screen>
      <ScreenHeader title={formatMonth(selectedTime)} actions={actions} onBack={navigation.goBack} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        style={styles.control}
        onChange={setView}
      />
      {overdueCount > 0 && (
        <Banner
          tone="warning"
          icon="alarm-outline"
          message={t('calendar.overdueCount', { count: overdueCount })}
          action={{ label: t('unsent.review'), onPress: () => navigation.navigate('OverdueTasks') }}
          style={styles.control}
        />
      )}
      <StaleDataBanner query={query} />
      <SwipePager onStep={stepPeriod}>
        {view === 'month' ? (
          <MonthView query={query} selectedDay={selectedDay} {...viewProps} />
        ) : (
          <TimelineView
            week={getWeek(query.days, selectedDay)}
            selectedDay={view === 'day' ? selectedDay : null}
            {...viewProps}
          />
        )}
      </SwipePager>
      <FloatingButton icon="add" label={t('calendar.add')} bottomInset={insets.bottom} onPress={openForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
