import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ThreadNotice from '../../../components/thread/ThreadNotice';
import { useUserName } from '../../../hooks/useUserName';
import { selectUserId } from '../../../store/session/sessionSlice';

export default function EventNotice({ message }) {
  const { t } = useTranslation();
  const { eventName, assigneeId, closeTag } = message.details;
  const userId = useSelector(selectUserId);
  const names = { actor: useUserName(message.sentById), assignee: useUserName(assigneeId) };

  // The first key that exists wins, so a sentence addresses the user wherever it has such a form.
  const candidateKeys = [
    message.sentById === userId && assigneeId === userId && 'events.takenOverByYou',
    message.sentById === userId && `events.${eventName}ByYou`,
    assigneeId === userId && `events.${eventName}ToYou`,
    `events.${eventName}`,
    'messageTypes.event',
  ];
  const text = t(candidateKeys.filter(Boolean), names);
  return <ThreadNotice text={closeTag ? t('events.withTag', { text, tag: closeTag }) : text} />;
}
