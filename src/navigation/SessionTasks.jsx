import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useListener } from '../hooks/useListener';
import { useLiveDocument } from '../hooks/useLiveDocument';
import { WORKSPACES_PATH } from '../services/firebase/firestoreReferences';
import { reportError } from '../services/reportError';
import { selectIsInForeground, selectIsOnline } from '../store/device/deviceSlice';
import { watchQuery } from '../store/documents/documentThunks';
import { setOutboxOnline } from '../store/outbox/outboxThunks';
import { savePreferences } from '../store/preferences/preferencesThunks';
import { watchAuthentication } from '../store/session/sessionEndThunks';
import { selectUserId, selectWorkspaceId } from '../store/session/sessionSlice';
import { CHANGED_USERS_QUERY, CHANNELS_QUERY } from '../store/workspace/workspaceQueries';
import { selectCurrentUser } from '../store/workspace/workspaceSelectors';

/** Runs what lasts for a whole session: the reference data listeners, the outbox and the user's language. */
export default function SessionTasks() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const language = useSelector((state) => selectCurrentUser(state)?.language);

  useLiveDocument(WORKSPACES_PATH, useSelector(selectWorkspaceId));
  useLiveDocument('users', useSelector(selectUserId));
  useListener(watchQuery, CHANGED_USERS_QUERY);
  useListener(watchQuery, CHANNELS_QUERY);

  useEffect(() => dispatch(watchAuthentication()), [dispatch]);

  // Returning to the foreground also flushes the outbox.
  useEffect(() => {
    dispatch(setOutboxOnline(isOnline));
  }, [dispatch, isOnline, isInForeground]);

  useEffect(() => () => dispatch(setOutboxOnline(false)), [dispatch]);

  useEffect(() => {
    if (language) {
      dispatch(savePreferences({ language })).catch(reportError);
    }
  }, [dispatch, language]);

  return null;
}
