import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { CallsScreen, CallsTabBadge } from '../features/calls';
import { ContactsScreen } from '../features/contacts';
import { InboxScreen, InboxTabBadge } from '../features/inbox';
import { MoreScreen } from '../features/settings';
import { TeamChatTabBadge } from '../features/team-chat';
import { TicketsScreen } from '../features/tickets';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function MainTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ title: t('inbox.title'), icon: 'chatbubbles', Badge: InboxTabBadge }}
      />
      <Tab.Screen
        name="Calls"
        component={CallsScreen}
        options={{ title: t('calls.title'), icon: 'call', Badge: CallsTabBadge }}
      />
      <Tab.Screen name="Contacts" component={ContactsScreen} options={{ title: t('contacts.title'), icon: 'people' }} />
      <Tab.Screen name="Tickets" component={TicketsScreen} options={{ title: t('tickets.title'), icon: 'ticket' }} />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ title: t('more.title'), icon: 'grid', Badge: TeamChatTabBadge }}
      />
    </Tab.Navigator>
  );
}
