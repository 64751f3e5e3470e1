import { canEditTicket } from '@dostika/domain/tickets';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import CommentComposer from '../components/CommentComposer';
import TicketActivity from '../components/TicketActivity';
import TicketSummary from '../components/TicketSummary';

export default function TicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const user = useSelector(selectSessionUser);
  const now = useNow();
  const query = useLiveDocument('tickets', ticketId);
  const ticket = query.document;

  if (!ticket) {
    return <RecordLoadScreen query={query} />;
  }
  const editButton = canEditTicket(user, ticket) && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('TicketForm', { ticketId })}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={`#${ticket.number}`} onBack={navigation.goBack} actions={editButton} />
      <KeyboardAvoidingArea key={ticketId}>
        <TicketActivity
          ticketId={ticketId}
          now={now}
          header={<TicketSummary ticket={ticket} user={user} now={now} />}
        />
        <CommentComposer ticketId={ticketId} />
      </KeyboardAvoidingArea>
    </Screen>
  );
}
