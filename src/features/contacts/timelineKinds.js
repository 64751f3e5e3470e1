import { formatCallDuration, getCallKindLabel } from '../../components/callLabels';
import { joinLabels } from '../../components/joinLabels';
import { describeMessage } from '../../components/thread/messageLabels';
import { translateError } from '../../i18n/translateError';
import { CHANNEL_APPEARANCES } from '../../theme/colors';

function describeConversation({ id, channelType, status, assigneeId, lastMessage }, { t, getUserName }) {
  return {
    icon: CHANNEL_APPEARANCES[channelType].icon,
    title: lastMessage ? describeMessage(t, lastMessage).text : t('thread.emptyTitle'),
    details: [
      t(`channelTypes.${channelType}`),
      t(`timeline.conversationStatuses.${status}`, { name: getUserName(assigneeId) }),
    ],
    route: { name: 'Conversation', params: { conversationId: id } },
  };
}

function describeCall(call, { t, getUserName, outcomeCodesById }) {
  return {
    icon: 'call-outline',
    tone: call.status === 'missed' ? 'danger' : undefined,
    title: joinLabels([getCallKindLabel(t, call), formatCallDuration(t, call.durationSec)]),
    details: [getUserName(call.userId), outcomeCodesById[call.outcomeCodeId]?.label, call.note],
    route: { name: 'Call', params: { callId: call.id } },
  };
}

function describeTicket({ id, number, subject, status, priority }, { t }) {
  return {
    icon: 'ticket-outline',
    title: `#${number} ${subject}`,
    details: [t(`tickets.statuses.${status}`), t(`tickets.priorities.${priority}`)],
    route: { name: 'Ticket', params: { ticketId: id } },
  };
}

function describeNote({ contactId, body, authorId, outboxEntry }, { t, getUserName }) {
  const description = {
    icon: 'document-text-outline',
    title: body,
    titleLineCount: 0,
    details: [t('timeline.noteBy', { name: getUserName(authorId) })],
    route: { name: 'Contact', params: { contactId } },
  };
  if (!outboxEntry) {
    return description;
  }
  return outboxEntry.status === 'pending'
    ? { ...description, icon: 'time-outline', tone: 'neutral', details: [t('unsent.waiting')] }
    : {
        ...description,
        icon: 'alert-circle-outline',
        tone: 'danger',
        details: [t('unsent.title'), translateError(t, outboxEntry.failure)],
      };
}

// One function for each kind in domain/timeline.js.
const DESCRIBERS_BY_KIND = {
  conversation: describeConversation,
  call: describeCall,
  ticket: describeTicket,
  note: describeNote,
};

/**
 * Returns a row's `{ icon, tone?, title, titleLineCount?, details, route }`.
 * `context` is `{ t, getUserName, outcomeCodesById }`.
 */
export function describeTimelineEntry({ kind, record }, context) {
  return DESCRIBERS_BY_KIND[kind](record, context);
}
