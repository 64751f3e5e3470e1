import { MAX_DIAL_STRING_LENGTH } from '@dostika/domain/dialStrings';

import { RequestError } from '../../services/RequestError';
import { callUpdated, selectCurrentCall } from './callsSlice';

/** A call that is still connecting takes the value when it connects. */
export function applyMute(callId, isMuted) {
  return (dispatch, getState, { softphoneGateway }) => {
    dispatch(callUpdated({ id: callId, isMuted }));
    if (selectCurrentCall(getState())?.phase === 'connected') {
      softphoneGateway.mute(callId, isMuted);
    }
  };
}

export function applyHold(callId, isHeld) {
  return async (dispatch, getState, { softphoneGateway }) => {
    const call = selectCurrentCall(getState());
    if (call?.phase !== 'connected' || call.isHoldPending || call.isHeld === isHeld) {
      return;
    }
    dispatch(callUpdated({ id: callId, isHoldPending: true }));
    try {
      await softphoneGateway.hold(callId, isHeld);
      dispatch(callUpdated({ id: callId, isHeld }));
    } finally {
      dispatch(callUpdated({ id: callId, isHoldPending: false }));
    }
  };
}

export function toggleMute({ id, isMuted }) {
  return async (dispatch, getState, { systemCalls }) => {
    dispatch(applyMute(id, !isMuted));
    await systemCalls.setMuted(id, !isMuted);
  };
}

/** Android holds the call itself for a mobile call, and returns the audio only when it is told to resume. */
export function toggleHold({ id, isHeld, isHeldBySystem }) {
  return async (dispatch, getState, { systemCalls }) => {
    await dispatch(applyHold(id, !isHeld));
    if (isHeldBySystem) {
      await systemCalls.setHeld(id, false);
    }
  };
}

export function toggleSpeaker({ id, isSpeakerOn }) {
  return (dispatch, getState, { systemCalls }) => {
    systemCalls.setSpeakerOn(!isSpeakerOn);
    dispatch(callUpdated({ id, isSpeakerOn: !isSpeakerOn }));
  };
}

export function sendDigit(digit) {
  return (dispatch, getState, { softphoneGateway }) => {
    const call = selectCurrentCall(getState());
    if (call?.phase === 'connected') {
      softphoneGateway.sendDtmf(call.id, digit);
      dispatch(callUpdated({ id: call.id, sentDigits: (call.sentDigits + digit).slice(-MAX_DIAL_STRING_LENGTH) }));
    }
  };
}

/** Holds the call while `number` rings. After a failed transfer, the call continues as it was. */
export function transferCall({ id, isHeld }, number) {
  return async (dispatch, getState, { softphoneGateway }) => {
    dispatch(callUpdated({ id, isTransferPending: true }));
    try {
      await dispatch(applyHold(id, true));
      const result = await softphoneGateway.transferCall(id, number);
      if (result !== 'transferred' && result !== 'ended') {
        await dispatch(applyHold(id, isHeld));
        throw new RequestError(`call-transfer-${result}`);
      }
    } finally {
      dispatch(callUpdated({ id, isTransferPending: false }));
    }
  };
}
