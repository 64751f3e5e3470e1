import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DateTimeField from '../../../components/DateTimeField';
import IconTile from '../../../components/IconTile';
import SwitchRow from '../../../components/SwitchRow';
import { useNow } from '../../../hooks/useNow';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { SPACING } from '../../../theme/metrics';

const DEFAULT_CALLBACK_HOUR = 10;

/** `value` is the time of the callback task, or null for none. */
export default function CallbackField({ value, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformAdapters();
  const now = useNow();
  const defaultTime = moment(now).add(1, 'day').hour(DEFAULT_CALLBACK_HOUR).startOf('hour').valueOf();

  return (
    <View>
      <View style={styles.row}>
        <SwitchRow
          leading={<IconTile icon="alarm-outline" />}
          title={t('wrapUp.remindToCallBack')}
          isOn={value !== null}
          onChange={(isOn) => onChange(isOn ? defaultTime : null)}
        />
      </View>
      {value !== null && (
        <DateTimeField Picker={DateTimePicker} label={t('calendar.due')} value={value} now={now} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
});
