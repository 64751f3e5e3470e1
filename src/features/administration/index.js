import InviteScreen from './screens/InviteScreen';
import PeopleScreen from './screens/PeopleScreen';
import TeamScreen from './screens/TeamScreen';
import UserScreen from './screens/UserScreen';
import WorkspaceSettingsScreen from './screens/WorkspaceSettingsScreen';

export const ADMINISTRATION_SCREENS = {
  People: PeopleScreen,
  User: UserScreen,
  Invite: InviteScreen,
  Team: TeamScreen,
  WorkspaceSettings: WorkspaceSettingsScreen,
};
