import { createIncomingCallPayload, parseIncomingCallPayload } from '@dostika/domain/calls';
import { normalizeCallerId } from '@dostika/domain/dialStrings';

import { reportError, reportUnlessRetryable } from '../../services/reportError';
import { selectCollection } from '../documents/documentSelectors';
import { selectCurrentUser, selectWorkspace } from '../workspace/workspaceSelectors';
import {
  callStarted,
  callUpdated,
  selectCurrentCall,
  selectIsCallFinished,
  selectIsCurrentCall,
  selectIsInCall,
} from './callsSlice';
import {
  failCall,
  finishCall,
  loadCallerDetails,
  releaseCall,
  reportMissedCall,
  requestMicrophone,
} from './callThunks';

// One call is announced by its push, by the system call screen and by its INVITE, in any order.

const MAX_PUSH_AGE_MS = 60000;

function rejectAsBusy(call) {
  return (dispatch) => {
    dispatch(releaseCall(call.id, 'busy'));
    dispatch(reportMissedCall(call));
  };
}

function presentCall(incomingCall) {
  return (dispatch, getState, { systemCalls }) => {
    const call = parseIncomingCallPayload(incomingCall);
    if (selectIsCurrentCall(getState(), call.id)) {
      return;
    }
    if (selectIsCallFinished(getState(), call.id)) {
      dispatch(releaseCall(call.id, 'cancelled'));
    } else if (selectIsInCall(getState())) {
      dispatch(rejectAsBusy(call));
    } else {
      dispatch(callStarted({ ...call, direction: 'in', phase: 'incoming' }));
      dispatch(loadCallerDetails(call)).catch(reportUnlessRetryable);
      systemCalls.reportIncomingCall(incomingCall).catch((error) => dispatch(failCall(call.id, error)));
    }
  };
}

// The user's answer and the INVITE each call this, and the later one proceeds.
function answerIfReady() {
  return async (dispatch, getState, { softphoneGateway }) => {
    const call = selectCurrentCall(getState());
    if (call.phase !== 'answering' || !call.hasInvite) {
      return;
    }
    try {
      if (await dispatch(requestMicrophone())) {
        await softphoneGateway.answer(call.id);
      } else {
        dispatch(finishCall(call.id, 'failed'));
      }
    } catch (error) {
      dispatch(failCall(call.id, error));
    }
  };
}

export function receiveCallPush(incomingCall) {
  return (dispatch, getState, { systemCalls }) => {
    const call = parseIncomingCallPayload(incomingCall);
    if (Date.now() - call.startedAt <= MAX_PUSH_AGE_MS) {
      dispatch(presentCall(incomingCall));
    } else if (!selectIsCurrentCall(getState(), call.id)) {
      // The call is not marked as finished: if the phone's clock is wrong, its INVITE still rings.
      systemCalls.reportEnded(call.id, 'cancelled').catch(reportError);
    }
  };
}

export function receiveInvite({ callId, callerId }) {
  return (dispatch, getState) => {
    const state = getState();
    const number = normalizeCallerId(callerId, selectWorkspace(state)?.defaultCountry);
    // The system call screen cannot be renamed later, so a cached contact names it until the server's match arrives.
    const contact = Object.values(selectCollection(state, 'contacts')).find(({ phones }) => phones.includes(number));
    const call = {
      id: callId,
      number,
      contactId: contact?.id ?? null,
      contactName: contact?.name ?? '',
      startedAt: Date.now(),
    };

    const shouldRing = selectIsCurrentCall(state, callId) || selectCurrentUser(state)?.availability !== 'offline';
    dispatch(shouldRing ? presentCall(createIncomingCallPayload(call, callerId)) : rejectAsBusy(call));
    if (selectIsCurrentCall(getState(), callId)) {
      dispatch(callUpdated({ id: callId, hasInvite: true }));
      dispatch(answerIfReady());
    }
  };
}

export function receiveAnswer(callId) {
  return (dispatch, getState) => {
    const call = selectCurrentCall(getState());
    if (call?.id === callId && call.phase === 'incoming') {
      dispatch(callUpdated({ id: callId, phase: 'answering' }));
      dispatch(answerIfReady());
    }
  };
}

/** The app's own Answer button also goes through the system, which activates the audio session. */
export function answerCall({ id }) {
  return (dispatch, getState, { systemCalls }) => systemCalls.answerCall(id);
}
