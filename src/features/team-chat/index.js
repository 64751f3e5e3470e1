import GroupFormScreen from './screens/GroupFormScreen';
import GroupInfoScreen from './screens/GroupInfoScreen';
import NewTeamChatScreen from './screens/NewTeamChatScreen';
import TeamChatScreen from './screens/TeamChatScreen';
import TeamThreadScreen from './screens/TeamThreadScreen';

export { default as TeamChatTabBadge } from './components/TeamChatTabBadge';
export { default as TeamChatTasks } from './components/TeamChatTasks';

export const TEAM_CHAT_SCREENS = {
  TeamChat: TeamChatScreen,
  TeamThread: TeamThreadScreen,
  NewTeamChat: NewTeamChatScreen,
  GroupInfo: GroupInfoScreen,
  GroupForm: GroupFormScreen,
};
