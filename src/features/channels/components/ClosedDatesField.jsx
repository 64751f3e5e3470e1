import { MAX_CLOSED_DATE_COUNT } from '@dostika/domain/channelSettings';
import moment from 'moment';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import RowGroup from '../../../components/RowGroup';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import PickerChip from './PickerChip';

export default function ClosedDatesField({ control }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const { value: dates, onChange: setDates } = useController({ control, name: 'closedDates' }).field;

  function addDate(time) {
    setDates([...new Set([...dates, moment(time).format('YYYY-MM-DD')])].sort());
  }

  function renderDate(date) {
    const label = formatDate(moment(date).valueOf(), now);
    return (
      <Chip
        key={date}
        isActive
        icon="close"
        label={label}
        aria-label={t('pickers.remove', { label })}
        onPress={() => setDates(dates.filter((other) => other !== date))}
      />
    );
  }

  return (
    <RowGroup label={t('workingHours.closedDates')}>
      <View style={styles.dates}>
        {dates.map(renderDate)}
        {dates.length < MAX_CLOSED_DATE_COUNT && (
          <PickerChip
            mode="date"
            icon="add"
            title={t('workingHours.closedDates')}
            label={t('workingHours.addDate')}
            value={now}
            onChange={addDate}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
