import { useState } from 'react';
import { useSelector } from 'react-redux';

import { fetchTeamWorkload } from '../../../store/teamOverview/teamOverviewThunks';
import { selectUsersByAvailability } from '../../../store/workspace/workspaceSelectors';
import { usePolledRequest } from './usePolledRequest';

// Each listed user costs one document read per refresh.
const PAGE_SIZE = 15;
const REFRESH_INTERVAL_MS = 30000;

/** Returns the polled `workload`, and the QueryList query of the users whose open conversations it counts. */
export function useTeamWorkload() {
  const users = useSelector(selectUsersByAvailability);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const userIds = users.slice(0, rowLimit).map(({ id }) => id);
  // Sorted, so that a change of order within the loaded pages starts no request.
  const request = usePolledRequest(fetchTeamWorkload, userIds.sort(), REFRESH_INTERVAL_MS);
  const { status, error, retryLoad, lastResult: workload } = request;

  function loadMore() {
    if (status === 'ready' && rowLimit < users.length) {
      setRowLimit(rowLimit + PAGE_SIZE);
    }
  }

  const documents = workload ? users.filter(({ id }) => id in workload.openCountsByUserId) : [];
  return { workload, query: { status, error, retryLoad, documents, isLoadingMore: status === 'loading', loadMore } };
}
