import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import DeliveryStatusIcon from '../../../components/thread/DeliveryStatusIcon';
import { describeMessage, prefixAuthorName } from '../../../components/thread/messageLabels';
import { removeFormatting } from '../../../components/thread/parseFormattedText';
import UserText from '../../../components/UserText';
import { selectDraft } from '../../../store/drafts/draftsSlice';
import { getOutboxMessage } from '../../../store/messages/threadRows';
import { selectQueueEntries } from '../../../store/outbox/outboxSlice';

// A failed entry matters more than a newer one that waits behind it.
function selectUnsentMessage(state, messagesPath) {
  const entries = selectQueueEntries(state, messagesPath);
  const entry = entries.find(({ status }) => status !== 'pending') ?? entries.at(-1);
  return entry && getOutboxMessage(entry);
}

/** The second line of a row: a failure, the draft, an unsent reply, or the last message. */
export default function MessagePreview({ conversation }) {
  const { t } = useTranslation();
  const messagesPath = getMessagesPath(conversation.id);
  const draft = useSelector((state) => selectDraft(state, messagesPath));
  const message = useSelector((state) => selectUnsentMessage(state, messagesPath)) ?? conversation.lastMessage;
  const color = conversation.unread > 0 ? 'textPrimary' : 'textSecondary';

  if (message?.deliveryStatus === 'failed') {
    return (
      <>
        <Icon name="alert-circle" size={16} color="danger" />
        <UserText color="danger" numberOfLines={1}>
          {t('inbox.notSent')}
        </UserText>
      </>
    );
  }
  if (draft) {
    return (
      <>
        <AppText weight="medium" color="accentText">
          {t('inbox.draft')}
        </AppText>
        <UserText color="textSecondary" numberOfLines={1}>
          {draft}
        </UserText>
      </>
    );
  }
  if (!message) {
    return (
      <UserText color="textSecondary" numberOfLines={1}>
        {t('thread.emptyTitle')}
      </UserText>
    );
  }

  const { icon, text } = describeMessage(t, message);
  const plainText = removeFormatting(text);
  return (
    <>
      {message.direction === 'out' && (
        <DeliveryStatusIcon deliveryStatus={message.deliveryStatus} color="textSecondary" readColor="info" />
      )}
      {icon && <Icon name={icon} size={15} color="textSecondary" />}
      <UserText color={color} numberOfLines={1}>
        {message.senderName ? prefixAuthorName(t, message.senderName, plainText) : plainText}
      </UserText>
    </>
  );
}
