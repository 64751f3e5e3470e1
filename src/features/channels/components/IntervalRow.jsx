import { isOvernightShift } from '@dostika/domain/workingHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { formatClockTime, parseClockTime } from '../shifts';
import PickerChip from './PickerChip';

export default function IntervalRow({ dayName, interval, actions, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  function renderTime(fieldName, title) {
    const time = parseClockTime(interval[fieldName]);
    return (
      <PickerChip
        isActive
        mode="time"
        title={title}
        label={formatTime(time)}
        aria-label={t('common.labelledValue', { label: title, value: formatTime(time) })}
        value={time}
        onChange={(nextTime) => onChange({ ...interval, [fieldName]: formatClockTime(nextTime) })}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.times}>
        {renderTime('open', t('workingHours.opens', { day: dayName }))}
        <Icon name="arrow-forward" size={14} color="textSecondary" />
        {renderTime('close', t('workingHours.closes', { day: dayName }))}
        {isOvernightShift(interval) && (
          <AppText size="caption" color="textSecondary">
            {t('workingHours.nextDay')}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
