import { reportError, reportUnlessRetryable } from '../../services/reportError';
import { selectUserId } from '../session/sessionSlice';
import { applyHold, applyMute } from './callControlThunks';
import { recoverInterruptedCalls } from './callRecordThunks';
import { callsStopped, callUpdated, registrationChanged, selectCurrentCall } from './callsSlice';
import { finishCall, markCallConnected } from './callThunks';
import { receiveAnswer, receiveCallPush, receiveInvite } from './incomingCallThunks';
import { eraseSipCredentials } from './registrationThunks';

export function registerVoipToken() {
  return (dispatch, getState, { systemCalls, pushGateway }) => {
    const voipToken = systemCalls.getVoipToken();
    if (voipToken) {
      pushGateway.register({ voipToken }).catch(reportUnlessRetryable);
    }
  };
}

function receiveSystemHold({ callId, isHeld }) {
  return (dispatch) => {
    dispatch(callUpdated({ id: callId, isHeldBySystem: isHeld }));
    dispatch(applyHold(callId, isHeld)).catch(reportError);
  };
}

function receiveSpeakerChange({ isSpeakerOn }) {
  return (dispatch, getState) => {
    const call = selectCurrentCall(getState());
    if (call) {
      dispatch(callUpdated({ id: call.id, isSpeakerOn }));
    }
  };
}

const SOFTPHONE_ACTIONS = {
  registration: ({ status }) => registrationChanged(status),
  incoming: receiveInvite,
  ringing: ({ callId }) => callUpdated({ id: callId, phase: 'ringing' }),
  connected: ({ callId }) => markCallConnected(callId),
  ended: ({ callId, reason }) => finishCall(callId, reason),
};

const SYSTEM_CALL_ACTIONS = {
  ringing: ({ incomingCall }) => receiveCallPush(incomingCall),
  answered: ({ callId }) => receiveAnswer(callId),
  ended: ({ callId, reason }) => finishCall(callId, reason),
  muteChanged: ({ callId, isMuted }) => applyMute(callId, isMuted),
  holdChanged: receiveSystemHold,
  speakerChanged: receiveSpeakerChange,
  voipTokenChanged: registerVoipToken,
};

/** Connects the softphone, the system call screen and call pushes to the store. Returns the function that stops it. */
export function watchCalls() {
  return (dispatch, getState, { softphoneGateway, systemCalls, pushGateway }) => {
    dispatch(recoverInterruptedCalls()).catch(reportError);
    const unsubscribers = [
      softphoneGateway.subscribeToEvents((event) => dispatch(SOFTPHONE_ACTIONS[event.type](event))),
      systemCalls.subscribeToEvents((event) => dispatch(SYSTEM_CALL_ACTIONS[event.type](event))),
      pushGateway.onReceive(({ incomingCall }) => incomingCall && dispatch(receiveCallPush(incomingCall))),
    ];

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      softphoneGateway.unregister();
      systemCalls.endAllCalls().catch(reportError);
      dispatch(callsStopped());
      if (selectUserId(getState()) === null) {
        dispatch(eraseSipCredentials());
      }
    };
  };
}
