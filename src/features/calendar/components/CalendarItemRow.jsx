import { getReminderTime, isTaskOverdue } from '@dostika/domain/calendarItems';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import CallButton from '../../../components/CallButton';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { joinLabels } from '../../../components/joinLabels';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useItemActions } from '../hooks/useItemActions';
import { formatItemTime } from '../itemLabels';

export default function CalendarItemRow({ item, now, shouldShowDay }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { toggleDone, callContact } = useItemActions(item);
  const { id: itemId, kind, title, done, contactName, outboxEntry } = item;
  const isOverdue = isTaskOverdue(item, now);
  const hasFailed = Boolean(outboxEntry) && outboxEntry.status !== 'pending';
  const canCall = kind === 'task' && !done && callContact !== null;

  return (
    <View style={styles.row}>
      {kind === 'task' ? (
        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={title}
          style={styles.slot}
          onPress={() => toggleDone()}
        >
          <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} color={done ? 'primary' : 'textSecondary'} />
        </Touchable>
      ) : (
        <View style={styles.slot}>
          <IconTile icon="calendar-outline" />
        </View>
      )}
      <Touchable style={styles.text} onPress={() => navigation.navigate('CalendarItem', { itemId })}>
        <UserText
          text={title}
          size="title"
          weight="medium"
          color={done ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        >
          <Text style={done && styles.done}>{title}</Text>
        </UserText>
        <UserText size="label" color={isOverdue || hasFailed ? 'danger' : 'textSecondary'} numberOfLines={2}>
          {joinLabels([
            hasFailed && t('calendar.notSaved'),
            isOverdue && t('calendar.overdue'),
            formatItemTime(formatters, item, { now, shouldShowDay }),
            contactName,
          ])}
        </UserText>
      </Touchable>
      {canCall && <CallButton name={contactName || item.callbackNumber} onPress={callContact} />}
      {!canCall && getReminderTime(item) > now && (
        <View style={styles.slot}>
          <Icon name="notifications-outline" size={19} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingStart: 14, paddingEnd: 6 },
  slot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, minHeight: 60, justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
  done: { textDecorationLine: 'line-through' },
});
