import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { reportError } from '../services/reportError';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** Resolves to the chosen time, or to null when the user cancels. */
function openAndroidDialog(mode, time) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(time),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// Android has no dialog for both a date and a time.
async function requestAndroidTime(mode, initialTime) {
  if (mode !== 'datetime') {
    return openAndroidDialog(mode, initialTime);
  }
  const timeOnChosenDate = await openAndroidDialog('date', initialTime);
  return timeOnChosenDate === null ? null : openAndroidDialog('time', timeOnChosenDate);
}

function AndroidPicker({ mode, value, onChange, onClose }) {
  const [initialTime] = useState(value);
  const handleResult = useEffectEvent((time) => {
    onClose();
    if (time) {
      onChange(time);
    }
  });

  useEffect(() => {
    requestAndroidTime(mode, initialTime)
      .catch(reportError)
      .then((time) => handleResult(time));
  }, [mode, initialTime]);

  return null;
}

function IosPicker({ title, mode, value, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => new Date(value));

  function confirmDate() {
    onClose();
    onChange(date.getTime());
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <NativeDateTimePicker
        aria-label={title}
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(event, nextDate) => setDate(nextDate)}
      />
      <Button label={t('pickers.done')} style={styles.button} onPress={confirmDate} />
    </Sheet>
  );
}

/**
 * The system's picker, open while it is mounted. Takes `{ title, mode, value, onChange, onClose }`: `mode` is `date`,
 * `time` or `datetime`, and times are epoch milliseconds. `onClose` must unmount it.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
