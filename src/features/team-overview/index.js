import TeamOverviewScreen from './screens/TeamOverviewScreen';

export const TEAM_OVERVIEW_SCREENS = { TeamOverview: TeamOverviewScreen };
