import { MAX_SHIFT_COUNT } from '@dostika/domain/channelSettings';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import SwitchRow from '../../../components/SwitchRow';
import { copyToAllDays, createIntervalAfter, DEFAULT_INTERVAL, replaceDayShifts, WEEK_LENGTH } from '../shifts';
import IntervalRow from './IntervalRow';

const MAX_INTERVAL_COUNT = MAX_SHIFT_COUNT / WEEK_LENGTH;
const ACTION_PROPS = { size: 20, color: 'textSecondary' };

/** One weekday of `workingHours`. `onChange` receives the whole week. */
export default function DayHours({ day, name, workingHours, onChange }) {
  const { t } = useTranslation();
  const intervals = workingHours.filter((shift) => shift.day === day);
  const setIntervals = (nextIntervals) => onChange(replaceDayShifts(workingHours, day, nextIntervals));

  function renderActions(interval, index) {
    if (index > 0) {
      return (
        <IconButton
          {...ACTION_PROPS}
          icon="close"
          label={t('workingHours.removeInterval', { day: name })}
          onPress={() => setIntervals(intervals.filter((other) => other !== interval))}
        />
      );
    }
    return (
      <>
        {intervals.length < MAX_INTERVAL_COUNT && (
          <IconButton
            {...ACTION_PROPS}
            icon="add"
            label={t('workingHours.addInterval', { day: name })}
            onPress={() => setIntervals([...intervals, createIntervalAfter(intervals.at(-1))])}
          />
        )}
        <IconButton
          {...ACTION_PROPS}
          icon="copy-outline"
          label={t('workingHours.copyToAll', { day: name })}
          onPress={() => onChange(copyToAllDays(intervals))}
        />
      </>
    );
  }

  return (
    <>
      <SwitchRow
        title={name}
        subtitle={intervals.length === 0 && t('workingHours.closed')}
        isOn={intervals.length > 0}
        onChange={(isOpen) => setIntervals(isOpen ? [DEFAULT_INTERVAL] : [])}
      />
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          dayName={name}
          interval={interval}
          actions={renderActions(interval, index)}
          onChange={(nextInterval) =>
            setIntervals(intervals.map((other) => (other === interval ? nextInterval : other)))
          }
        />
      ))}
    </>
  );
}
