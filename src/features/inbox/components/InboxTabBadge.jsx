import { useSelector } from 'react-redux';

import CountBadge from '../../../components/CountBadge';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createUnfilteredInboxQuery } from '../../../store/inbox/inboxQueries';
import { selectUserId } from '../../../store/session/sessionSlice';

/** Counts the user's newest open conversations that have unread messages. */
export default function InboxTabBadge() {
  const { documents } = useLiveQuery(createUnfilteredInboxQuery('mine', useSelector(selectUserId)));
  return <CountBadge isSmall count={documents.filter(({ unread }) => unread > 0).length} />;
}
