import CountBadge from '../../../components/CountBadge';
import { useUnreadConversationCount } from '../../../hooks/useOwnConversations';

export default function InboxTabBadge() {
  return <CountBadge isSmall count={useUnreadConversationCount()} />;
}
