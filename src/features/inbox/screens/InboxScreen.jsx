import NotificationsOffBanner from '../../../components/NotificationsOffBanner';
import Screen from '../../../components/Screen';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import BulkActions from '../components/BulkActions';
import ConversationList from '../components/ConversationList';
import FailedEntriesBanner from '../components/FailedEntriesBanner';
import InboxControls from '../components/InboxControls';
import InboxHeader from '../components/InboxHeader';
import NewConversationButton from '../components/NewConversationButton';
import SelectionHeader from '../components/SelectionHeader';
import { useInboxConversations } from '../hooks/useInboxConversations';
import { useSelection } from '../hooks/useSelection';

export default function InboxScreen() {
  const notificationPermission = useNotificationPermission();
  const query = useInboxConversations();
  const selection = useSelection(query.documents);
  const isSelecting = selection.selectedIds.length > 0;

  return (
    <Screen>
      {isSelecting ? <SelectionHeader selection={selection} /> : <InboxHeader />}
      <InboxControls />
      <NotificationsOffBanner {...notificationPermission} />
      <FailedEntriesBanner />
      <ConversationList query={query} selection={selection} />
      <BulkActions selection={selection} />
      {!isSelecting && <NewConversationButton />}
    </Screen>
  );
}
