import Logo from '../../../components/Logo';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ConversationList from '../components/ConversationList';
import InboxControls from '../components/InboxControls';

export default function InboxScreen() {
  return (
    <Screen>
      <ScreenHeader>
        <Logo />
      </ScreenHeader>
      <InboxControls />
      <ConversationList />
    </Screen>
  );
}
