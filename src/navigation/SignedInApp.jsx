import { CONVERSATION_SCREENS } from '../features/conversation';
import MainTabs from './MainTabs';
import ScreenStack from './ScreenStack';
import SessionTasks from './SessionTasks';

// The tabs are one route of the root stack, so detail screens cover the tab bar.
const SCREENS = {
  MainTabs,
  ...CONVERSATION_SCREENS,
};

export default function SignedInApp() {
  return (
    <>
      <SessionTasks />
      <ScreenStack screens={SCREENS} />
    </>
  );
}
