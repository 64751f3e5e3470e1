import { createCallParticipant } from '@dostika/domain/calls';
import { normalizeDialString } from '@dostika/domain/dialStrings';

import { reportError, reportUnlessRetryable } from '../../services/reportError';
import { RequestError } from '../../services/RequestError';
import { runOperation } from '../operations/runOperation';
import { selectWorkspace } from '../workspace/workspaceSelectors';
import { recordCurrentCall, saveCallContact, startWrapUp } from './callRecordThunks';
import {
  callFinished,
  callStarted,
  callUpdated,
  microphonePromptChanged,
  selectCurrentCall,
  selectIsCurrentCall,
  selectIsInCall,
} from './callsSlice';
import { ensureRegistration } from './registrationThunks';

/** Resolves to whether the microphone is allowed. A denial opens the prompt that links to the system settings. */
export function requestMicrophone() {
  return async (dispatch, getState, { systemCalls }) => {
    const isGranted = await systemCalls.requestMicrophonePermission();
    dispatch(microphonePromptChanged(!isGranted));
    return isGranted;
  };
}

export function loadCallerDetails({ id, direction, number, contactId, contactName }) {
  return async (dispatch, getState) => {
    const details = await dispatch(runOperation('getCallerDetails', { number, contactId }));
    // A shared contact card has a name that the server does not know.
    dispatch(callUpdated({ ...details, id, contactName: details.contactName || contactName }));
    // A dialed call can end, and be recorded, before its contact is known.
    if (direction === 'out' && details.contactId && !selectIsCurrentCall(getState(), id)) {
      await dispatch(saveCallContact(id, details));
    }
  };
}

/** Ends a call in the store, at the PBX and on the system call screen, wherever it is still going on. */
export function releaseCall(callId, reason) {
  return (dispatch, getState, { softphoneGateway, systemCalls }) => {
    dispatch(callFinished(callId));
    softphoneGateway.hangup(callId);
    systemCalls.reportEnded(callId, reason).catch(reportError);
  };
}

export function reportMissedCall({ id, number }, { isDeclined = false } = {}) {
  return (dispatch) =>
    dispatch(runOperation('recordMissedCall', { callId: id, number, isDeclined })).catch(reportUnlessRetryable);
}

/** Does nothing unless `callId` is the current call, because several sources report each end. */
export function finishCall(callId, reason) {
  return (dispatch, getState) => {
    const call = selectCurrentCall(getState());
    if (call?.id !== callId) {
      return;
    }
    dispatch(releaseCall(callId, reason));
    if (call.direction === 'out' || call.phase === 'connected') {
      dispatch(startWrapUp(call, reason)).catch(reportError);
    } else if (reason !== 'answered-elsewhere') {
      dispatch(reportMissedCall(call, { isDeclined: reason === 'hung-up' && call.phase === 'incoming' }));
    }
  };
}

export function markCallConnected(callId) {
  return (dispatch, getState, { softphoneGateway, systemCalls }) => {
    const call = selectCurrentCall(getState());
    if (call?.id !== callId) {
      return;
    }
    dispatch(callUpdated({ id: callId, phase: 'connected', connectedAt: Date.now() }));
    softphoneGateway.mute(callId, call.isMuted);
    systemCalls.reportConnected(callId).catch(reportError);
    dispatch(recordCurrentCall('active')).catch(reportError);
  };
}

/** `number` is a phone number in any format, an extension or a feature code. Resolves to whether a call started. */
export function startCall({ number: text, contactId = null, contactName = '' }) {
  return async (dispatch, getState, { softphoneGateway, systemCalls, generateId }) => {
    const number = normalizeDialString(text, selectWorkspace(getState())?.defaultCountry);
    if (number === null) {
      throw new RequestError('invalid-dial-string');
    }
    await dispatch(ensureRegistration());
    if (!(await dispatch(requestMicrophone()))) {
      return false;
    }
    if (selectIsInCall(getState())) {
      throw new RequestError('call-in-progress');
    }

    const call = { id: generateId(), direction: 'out', number, contactId, contactName, startedAt: Date.now() };
    dispatch(callStarted({ ...call, phase: 'dialing' }));
    try {
      await systemCalls.startOutgoingCall(call.id, createCallParticipant(call));
    } catch (error) {
      dispatch(releaseCall(call.id, 'failed'));
      throw new RequestError('system-call-refused', { cause: error });
    }
    // The user hung up before the system had the call.
    if (!selectIsCurrentCall(getState(), call.id)) {
      dispatch(releaseCall(call.id, 'hung-up'));
      return false;
    }

    dispatch(loadCallerDetails(call)).catch(reportUnlessRetryable);
    dispatch(recordCurrentCall('ringing')).catch(reportError);
    softphoneGateway.dial(call.id, number).catch((error) => dispatch(failCall(call.id, error)));
    return true;
  };
}

export function failCall(callId, error) {
  return (dispatch) => {
    reportError(error);
    dispatch(finishCall(callId, 'failed'));
  };
}
