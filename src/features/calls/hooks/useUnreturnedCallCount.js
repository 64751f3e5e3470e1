import { useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createUnreturnedCallsQuery } from '../../../store/calls/callQueries';
import { selectUserId } from '../../../store/session/sessionSlice';

export function useUnreturnedCallCount() {
  return useLiveQuery(createUnreturnedCallsQuery(useSelector(selectUserId))).documents.length;
}
