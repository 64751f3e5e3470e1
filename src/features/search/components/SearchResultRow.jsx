import { createExcerpt, hasMatch } from '@dostika/domain/searchHighlights';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import CompanyRow from '../../../components/CompanyRow';
import ContactRow from '../../../components/ContactRow';
import ConversationAvatar from '../../../components/ConversationAvatar';
import IconTile from '../../../components/IconTile';
import RecordRow from '../../../components/RecordRow';
import { describeMessage, getConversationTitle } from '../../../components/thread/messageLabels';
import TicketStatusPill from '../../../components/TicketStatusPill';
import { useCallContact } from '../../../hooks/useCallContact';
import { useFormatters } from '../../../i18n/useFormatters';
import { getMatchTime } from '../../../store/search/workspaceResults';

function TicketResult({ ticket: { number, subject, description, contactName, status }, terms, onPress }) {
  return (
    <RecordRow
      leading={<IconTile icon="ticket-outline" size={44} />}
      title={`#${number} ${subject}`}
      subtitle={hasMatch(description, terms) ? createExcerpt(description, terms) : contactName}
      terms={terms}
      trailing={<TicketStatusPill status={status} />}
      onPress={onPress}
    />
  );
}

function ConversationResult({ conversation, terms, now, onPress }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const { matchedMessage, lastMessage } = conversation;
  const time = getMatchTime(conversation);

  return (
    <RecordRow
      leading={<ConversationAvatar conversation={conversation} size={44} />}
      title={getConversationTitle(t, conversation)}
      subtitle={matchedMessage?.excerpt ?? (lastMessage && describeMessage(t, lastMessage).text)}
      terms={terms}
      trailing={
        time !== null && (
          <AppText size="caption" color="textSecondary">
            {formatListTime(time, now)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

export default function SearchResultRow({ group, record, terms, now }) {
  const callContact = useCallContact();
  const { navigate } = useNavigation();
  const { id, matchedMessage } = record;

  switch (group) {
    case 'contacts':
      return (
        <ContactRow
          contact={record}
          terms={terms}
          onCall={callContact}
          onPress={() => navigate('Contact', { contactId: id })}
        />
      );
    case 'companies':
      return <CompanyRow company={record} terms={terms} onPress={() => navigate('Company', { companyId: id })} />;
    case 'tickets':
      return <TicketResult ticket={record} terms={terms} onPress={() => navigate('Ticket', { ticketId: id })} />;
    case 'conversations': {
      const params = { conversationId: id, messageId: matchedMessage?.id };
      return (
        <ConversationResult
          conversation={record}
          terms={terms}
          now={now}
          onPress={() => navigate('Conversation', params)}
        />
      );
    }
    default:
      throw new RangeError(`Unknown search result group ${group}`);
  }
}
