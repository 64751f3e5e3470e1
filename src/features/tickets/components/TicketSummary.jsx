import { canEditTicket } from '@dostika/domain/tickets';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import ListHint from '../../../components/ListHint';
import UserText from '../../../components/UserText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUserName } from '../../../hooks/useUserName';
import { updateTicket } from '../../../store/tickets/ticketThunks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import TicketProperties from './TicketProperties';

export default function TicketSummary({ ticket, user, now }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, subject, description, assigneeId, contactId, conversationId } = ticket;
  const assigneeName = useUserName(assigneeId);
  const taking = useAsyncAction(() => dispatch(updateTicket(id, { assigneeId: user.id })));

  return (
    <>
      <View style={styles.introduction}>
        <UserText selectable role="heading" size="heading" weight="bold">
          {subject}
        </UserText>
        {description !== '' && (
          <UserText isParagraph selectable size="message" color="textSecondary">
            {description}
          </UserText>
        )}
        {assigneeId === null && (
          <Button
            variant="tonal"
            icon="hand-right-outline"
            label={t('tickets.take')}
            isPending={taking.isPending}
            style={styles.takeButton}
            onPress={taking.runAction}
          />
        )}
      </View>
      <TicketProperties ticket={ticket} user={user} now={now} />
      {!canEditTicket(user, ticket) && <ListHint text={t('errors.not-ticket-assignee', { assigneeName })} />}
      <View style={styles.links}>
        {contactId && (
          <Button
            variant="text"
            icon="person-outline"
            label={t('tickets.viewContact')}
            onPress={() => navigation.navigate('Contact', { contactId })}
          />
        )}
        {conversationId && (
          <Button
            variant="text"
            icon="chatbubble-outline"
            label={t('tickets.viewConversation')}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  takeButton: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
