import { isTaskOverdue } from '@dostika/domain/calendarItems';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import DeleteButton from '../../../components/DeleteButton';
import FieldCard from '../../../components/FieldCard';
import FormLayout from '../../../components/FormLayout';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatusPill from '../../../components/StatusPill';
import UserText from '../../../components/UserText';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { deleteCalendarItem } from '../../../store/calendar/calendarThunks';
import { SPACING } from '../../../theme/metrics';
import { useItemActions } from '../hooks/useItemActions';
import { formatItemTime, getReminderLabel } from '../itemLabels';

function ItemDetails({ item }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const { id: itemId, kind, title, done, contactId, callbackNumber, note, outboxEntry } = item;
  const { toggleDone, callContact } = useItemActions(item);
  const deletion = useDeleteRecord(title, () => deleteCalendarItem(item));
  const contact = useLiveDocument('contacts', contactId).document;
  const contactLabel =
    contact?.name || item.contactName || callbackNumber || (contactId && t('common.unnamedCustomer'));

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('CalendarItemForm', { itemId })}
      />
      <DeleteButton
        label={t('calendar.delete')}
        name={title}
        message={t('calendar.deleteMessage')}
        deletion={deletion}
      />
    </>
  );
  const doneButton = kind === 'task' && (
    <Button
      variant={done ? 'neutral' : 'primary'}
      icon={done ? 'arrow-undo-outline' : 'checkmark'}
      label={done ? t('calendar.markNotDone') : t('calendar.markDone')}
      onPress={toggleDone}
    />
  );

  return (
    <Screen>
      <ScreenHeader actions={actions} onBack={navigation.goBack} />
      <FormLayout footer={doneButton}>
        {outboxEntry && outboxEntry.status !== 'pending' && (
          <Banner
            message={t('unsent.failedBanner')}
            action={{ label: t('unsent.review'), onPress: () => navigation.navigate('UnsentItems') }}
          />
        )}
        <UserText role="heading" size="display" weight="bold">
          {title}
        </UserText>
        <View style={styles.pills}>
          <StatusPill label={t(`calendar.kinds.${kind}`)} />
          {done && <StatusPill tone="accent" icon="checkmark" label={t('calendar.done')} />}
          {isTaskOverdue(item, now) && <StatusPill tone="danger" label={t('calendar.overdue')} />}
          {outboxEntry?.status === 'pending' && <StatusPill icon="time-outline" label={t('unsent.waiting')} />}
        </View>
        <View style={styles.card}>
          <FieldCard>
            <ListRow
              icon="time-outline"
              title={formatters.formatFullDay(item.start)}
              subtitle={formatItemTime(formatters, item, { now })}
            />
            <ListRow icon="notifications-outline" title={getReminderLabel(t, item.reminderMin)} />
            {Boolean(contactLabel) && (
              <ListRow
                icon="person-outline"
                title={contactLabel}
                trailing={contactId && <Icon name="chevron-forward" size={18} color="textSecondary" />}
                onPress={contactId && (() => navigation.navigate('Contact', { contactId }))}
              />
            )}
          </FieldCard>
        </View>
        {Boolean(note) && (
          <UserText isParagraph selectable size="message">
            {note}
          </UserText>
        )}
        {callContact && <Button variant="tonal" icon="call-outline" label={t('calls.call')} onPress={callContact} />}
      </FormLayout>
    </Screen>
  );
}

export default function CalendarItemScreen({ route }) {
  const query = useLiveDocument('calendarItems', route.params.itemId);
  // Of an item that another device has deleted, a queued write leaves only its own fields.
  return query.document?.ownerId ? <ItemDetails item={query.document} /> : <RecordLoadScreen query={query} />;
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -SPACING.sm },
  card: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
});
