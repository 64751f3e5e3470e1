import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n/useFormatters';
import SelectField from './SelectField';

/** The time at which a picker opens when its field has no value. */
export function getNextFullHour(now) {
  return moment(now).add(1, 'hour').startOf('hour').valueOf();
}

/**
 * A SelectField whose `value` is epoch milliseconds or null. `mode` is `date`, `time` or `datetime`, and `Picker` is
 * the `DateTimePicker` platform adapter.
 */
export default function DateTimeField({ Picker, label, mode = 'datetime', value, now, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatValue() {
    const parts = { date: formatDay(value, now), time: formatTime(value) };
    return mode === 'datetime' ? t('pickers.dateAndTime', parts) : parts[mode];
  }

  return (
    <>
      <SelectField
        label={label}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        valueText={value === null ? '' : formatValue()}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <Picker
          title={label}
          mode={mode}
          value={value ?? getNextFullHour(now)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
