import { useSelector } from 'react-redux';

import { watchQuery } from '../store/documents/documentThunks';
import { TEAMS_QUERY } from '../store/workspace/workspaceQueries';
import { selectTeams } from '../store/workspace/workspaceSelectors';
import { useListener } from './useListener';

/** Returns the workspace's teams by name, and keeps them current while mounted. */
export function useTeams() {
  useListener(watchQuery, TEAMS_QUERY);
  return useSelector(selectTeams);
}
