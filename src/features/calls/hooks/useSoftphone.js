import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reportError } from '../../../services/reportError';
import { selectCurrentCall } from '../../../store/calls/callsSlice';
import { connectSoftphone } from '../../../store/calls/registrationThunks';
import { registerVoipToken, watchCalls } from '../../../store/calls/watchCalls';
import { selectIsInForeground, selectIsOnline } from '../../../store/device/deviceSlice';
import { selectCurrentUser, selectWorkspace } from '../../../store/workspace/workspaceSelectors';

function selectIsAwaitingInvite(state) {
  const call = selectCurrentCall(state);
  return call?.direction === 'in' && !call.hasInvite;
}

/** Handles call events for a whole session, and keeps the extension registered. */
export function useSoftphone() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const isAwaitingInvite = useSelector(selectIsAwaitingInvite);
  const pbxUpdatedAt = useSelector((state) => selectWorkspace(state)?.pbx?.updatedAt);
  const extension = useSelector((state) => selectCurrentUser(state)?.extension);

  useEffect(() => dispatch(watchCalls()), [dispatch]);

  useEffect(() => {
    if (isOnline) {
      dispatch(registerVoipToken());
    }
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (isOnline && isInForeground && pbxUpdatedAt && extension !== undefined) {
      dispatch(connectSoftphone()).catch(reportError);
    }
  }, [dispatch, isOnline, isInForeground, pbxUpdatedAt, extension]);

  // The PBX holds the call until the woken app registers.
  useEffect(() => {
    if (isAwaitingInvite) {
      dispatch(connectSoftphone()).catch(reportError);
    }
  }, [dispatch, isAwaitingInvite]);
}
