import Logo from '../../../components/Logo';
import NotificationsOffBanner from '../../../components/NotificationsOffBanner';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchButton from '../../../components/SearchButton';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import CommentsButton from '../components/CommentsButton';
import ConversationList from '../components/ConversationList';
import FailedEntriesBanner from '../components/FailedEntriesBanner';
import InboxControls from '../components/InboxControls';
import NewConversationButton from '../components/NewConversationButton';
import NotificationBell from '../components/NotificationBell';

export default function InboxScreen() {
  const notificationPermission = useNotificationPermission();

  return (
    <Screen>
      <ScreenHeader
        actions={
          <>
            <SearchButton />
            <CommentsButton />
            <NotificationBell />
          </>
        }
      >
        <Logo />
      </ScreenHeader>
      <InboxControls />
      <NotificationsOffBanner {...notificationPermission} />
      <FailedEntriesBanner />
      <ConversationList />
      <NewConversationButton />
    </Screen>
  );
}
