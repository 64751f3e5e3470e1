import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useListener } from '../../../hooks/useListener';
import { useStableValue } from '../../../hooks/useStableValue';
import { pushRoute } from '../../../services/routes';
import { createChangedCallsQuery, OUTCOME_CODES_QUERY } from '../../../store/calls/callQueries';
import {
  callUpdated,
  microphonePromptChanged,
  numberChoicesChanged,
  selectCurrentCall,
  selectIsMicrophonePromptOpen,
  selectNumberChoices,
  selectWrapUp,
  wrapUpClosed,
} from '../../../store/calls/callsSlice';
import { watchQuery } from '../../../store/documents/documentThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { useCallSupervision } from '../hooks/useCallSupervision';
import { useSoftphone } from '../hooks/useSoftphone';
import CallOverlay from './CallOverlay';
import MicrophoneSheet from './MicrophoneSheet';
import NumberChoiceSheet from './NumberChoiceSheet';
import WrapUpSheet from './WrapUpSheet';

// Each change moves its call to the top of the query, so a short one reports them all. The cache holds the rest.
const LISTENER_LIMIT = 3;

/** Runs the softphone, and shows the call and its wrap-up above whichever screen is open. */
export default function CallHost() {
  const dispatch = useDispatch();
  const navigationRef = useContext(NavigationContainerRefContext);
  const call = useSelector(selectCurrentCall);
  const wrapUp = useSelector(selectWrapUp);
  const isMicrophonePromptOpen = useSelector(selectIsMicrophonePromptOpen);
  const numberChoices = useSelector(selectNumberChoices);
  useSoftphone();
  useCallSupervision(call);
  // These keep the wrap-up and the recent calls available offline.
  useListener(watchQuery, OUTCOME_CODES_QUERY);
  useListener(watchQuery, useStableValue(createChangedCallsQuery(useSelector(selectUserId), LISTENER_LIMIT)));

  function minimizeCall() {
    dispatch(callUpdated({ id: call.id, isMinimized: true }));
  }

  function openRoute(routeName, params) {
    minimizeCall();
    pushRoute(navigationRef, { name: routeName, params });
  }

  function closeWrapUp() {
    dispatch(wrapUpClosed());
    navigationRef.navigate('MainTabs', { screen: 'Calls' }, { pop: true });
  }

  if (call) {
    return !call.isMinimized && <CallOverlay call={call} onMinimize={minimizeCall} onOpenRoute={openRoute} />;
  }
  if (isMicrophonePromptOpen) {
    return <MicrophoneSheet onClose={() => dispatch(microphonePromptChanged(false))} />;
  }
  if (numberChoices.length > 0) {
    return <NumberChoiceSheet recipients={numberChoices} onClose={() => dispatch(numberChoicesChanged([]))} />;
  }
  return wrapUp && <WrapUpSheet key={wrapUp.call.id} {...wrapUp} onClose={closeWrapUp} />;
}
