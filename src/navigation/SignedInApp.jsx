import { CONVERSATION_SCREENS } from '../features/conversation';
import { NOTIFICATION_SCREENS, NotificationHost } from '../features/notifications';
import { SETTINGS_SCREENS } from '../features/settings';
import CacheTasks from './CacheTasks';
import MainTabs from './MainTabs';
import OfflineStrip from './OfflineStrip';
import ScreenStack from './ScreenStack';
import SessionTasks from './SessionTasks';

// The tabs are one route of the root stack, so detail screens cover the tab bar.
const SCREENS = {
  MainTabs,
  ...CONVERSATION_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...SETTINGS_SCREENS,
};

export default function SignedInApp() {
  return (
    <>
      <SessionTasks />
      <CacheTasks />
      <OfflineStrip>
        <ScreenStack screens={SCREENS} />
      </OfflineStrip>
      <NotificationHost />
    </>
  );
}
