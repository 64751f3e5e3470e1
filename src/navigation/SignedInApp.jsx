import { ADMINISTRATION_SCREENS } from '../features/administration';
import { CALENDAR_SCREENS, ReminderTasks } from '../features/calendar';
import { CALL_SCREENS, CallHost, CallStrip } from '../features/calls';
import { CHANNEL_SCREENS } from '../features/channels';
import { COMMENT_SCREENS } from '../features/comments';
import { CONTACT_SCREENS } from '../features/contacts';
import { CONVERSATION_SCREENS } from '../features/conversation';
import { KNOWLEDGE_BASE_SCREENS } from '../features/knowledge-base';
import { NOTIFICATION_SCREENS, NotificationHost } from '../features/notifications';
import { SAVED_REPLY_SCREENS } from '../features/saved-replies';
import { SEARCH_SCREENS } from '../features/search';
import { SETTINGS_SCREENS } from '../features/settings';
import { TEAM_CHAT_SCREENS, TeamChatTasks } from '../features/team-chat';
import { TEAM_OVERVIEW_SCREENS } from '../features/team-overview';
import { TEMPLATE_SCREENS } from '../features/templates';
import { TICKET_SCREENS } from '../features/tickets';
import CacheTasks from './CacheTasks';
import MainTabs from './MainTabs';
import OfflineStrip from './OfflineStrip';
import ScreenStack from './ScreenStack';
import SessionTasks from './SessionTasks';

// The tabs are one route of the root stack, so detail screens cover the tab bar.
const SCREENS = {
  MainTabs,
  ...ADMINISTRATION_SCREENS,
  ...CALENDAR_SCREENS,
  ...CALL_SCREENS,
  ...CHANNEL_SCREENS,
  ...COMMENT_SCREENS,
  ...CONTACT_SCREENS,
  ...CONVERSATION_SCREENS,
  ...KNOWLEDGE_BASE_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...SAVED_REPLY_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...TEAM_CHAT_SCREENS,
  ...TEAM_OVERVIEW_SCREENS,
  ...TEMPLATE_SCREENS,
  ...TICKET_SCREENS,
};

export default function SignedInApp() {
  return (
    <>
      <SessionTasks />
      <CacheTasks />
      <ReminderTasks />
      <TeamChatTasks />
      <CallStrip>
        <OfflineStrip>
          <ScreenStack screens={SCREENS} />
        </OfflineStrip>
      </CallStrip>
      <NotificationHost />
      <CallHost />
    </>
  );
}
