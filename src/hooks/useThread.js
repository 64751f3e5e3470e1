import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { createThreadQuery } from '../store/messages/messageQueries';
import { buildThreadRows } from '../store/messages/threadRows';
import { selectQueueEntries } from '../store/outbox/outboxSlice';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query of a message collection, with `rows` that include the unsent messages. */
export function useThread(collectionPath) {
  const liveQuery = useLiveQuery(createThreadQuery(collectionPath));
  const outboxEntries = useSelector((state) => selectQueueEntries(state, collectionPath), shallowEqual);
  const rows = useMemo(() => buildThreadRows(liveQuery.documents, outboxEntries), [liveQuery.documents, outboxEntries]);
  return { ...liveQuery, rows };
}
