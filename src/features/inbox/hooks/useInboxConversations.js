import { useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { sortDocuments } from '../../../services/queryEvaluation';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { watchDocument } from '../../../store/documents/documentThunks';
import { createInboxQuery } from '../../../store/inbox/inboxQueries';
import { inboxLeft, selectInboxView, selectRetainedIds } from '../../../store/inbox/inboxSlice';
import { selectUserId } from '../../../store/session/sessionSlice';

// A retained conversation has left the list's query, so it needs a listener of its own.
function useRetainedConversations() {
  const dispatch = useDispatch();
  const retainedIds = useSelector(selectRetainedIds);
  const isInboxSelected = useNavigationState(({ routes, index }) => routes[index].name === 'Inbox');

  useEffect(() => {
    const unsubscribers = retainedIds.map((id) => dispatch(watchDocument({ collectionPath: 'conversations', id })));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, retainedIds]);

  useEffect(() => {
    if (!isInboxSelected) {
      dispatch(inboxLeft());
    }
  }, [dispatch, isInboxSelected]);

  return useSelector(
    (state) => retainedIds.map((id) => selectDocument(state, 'conversations', id)).filter(Boolean),
    shallowEqual,
  );
}

/** Returns the live query of the current tab and filters, with the retained conversations among its `documents`. */
export function useInboxConversations() {
  const view = useSelector(selectInboxView);
  const userId = useSelector(selectUserId);
  const definition = useMemo(() => createInboxQuery(view, userId), [view, userId]);
  const liveQuery = useLiveQuery(definition);
  const retainedConversations = useRetainedConversations();

  const documents = useMemo(() => {
    const missingConversations = retainedConversations.filter(
      (conversation) => !liveQuery.documents.includes(conversation),
    );
    return missingConversations.length > 0
      ? sortDocuments([...liveQuery.documents, ...missingConversations], definition)
      : liveQuery.documents;
  }, [liveQuery.documents, retainedConversations, definition]);

  return { ...liveQuery, documents };
}
