import { permissions } from '@livekit/react-native-webrtc';
import * as Telecom from 'expo-callkit-telecom';

import { reportError } from '../../services/reportError';
import { createEventChannel } from './createEventChannel';

const NATIVE_END_REASONS = {
  'hung-up': 'remoteEnded',
  transferred: 'remoteEnded',
  cancelled: 'unanswered',
  'no-answer': 'unanswered',
  busy: 'unanswered',
  'answered-elsewhere': 'answeredElsewhere',
};

function hasMicrophonePermission() {
  return Telecom.getAudioSession().microphonePermission === 'granted';
}

// A request needs a visible app, which a call answered on the lock screen does not have.
async function requestMicrophonePermission() {
  return hasMicrophonePermission() || permissions.request({ name: 'microphone' });
}

// Android rings through its one push token, which is registered with the notifications.
function getVoipToken() {
  const pushToken = Telecom.getVoIPPushToken();
  return pushToken?.type === 'APNS_VOIP' ? pushToken.token : null;
}

/**
 * The system call screen (CallKit or Core-Telecom), which also owns the audio session. A push can ring and be answered
 * before JavaScript starts, so create this at module scope. The events are:
 * - `{ type: 'ringing', incomingCall }`.
 * - `{ type: 'answered', callId }` and `{ type: 'ended', callId, reason }`.
 * - `{ type: 'muteChanged', callId, isMuted }` and `{ type: 'holdChanged', callId, isHeld }`.
 * - `{ type: 'speakerChanged', isSpeakerOn }` and `{ type: 'voipTokenChanged' }`.
 */
export function createSystemCalls() {
  const { emitEvent, subscribeToEvents } = createEventChannel();
  // Each value is `{ callId, sessionId, answerRequestId? }`.
  const callsById = new Map();

  function findCall(sessionId) {
    return [...callsById.values()].find((call) => call.sessionId === sessionId);
  }

  function trackIncomingSession(session) {
    const incomingCall = session?.incomingCallEvent;
    if (!incomingCall || findCall(session.id)) {
      return;
    }
    const callId = incomingCall.serverCallId;
    // iOS reports every VoIP push, also for a call that the running app has already reported.
    if (callsById.has(callId)) {
      Telecom.reportCallEnded(session.id, 'answeredElsewhere').catch(reportError);
      return;
    }
    callsById.set(callId, { callId, sessionId: session.id });
    emitEvent({ type: 'ringing', incomingCall });
  }

  async function trackActiveSession() {
    trackIncomingSession(await Telecom.getActiveCallSession());
  }

  const initialTracking = trackActiveSession().catch(reportError);

  // The library replays an early answer as soon as it has a listener, which is before its session is known here.
  function createSessionListener(handleEvent) {
    return async (event) => {
      await initialTracking;
      const call = findCall(event.id);
      if (call) {
        handleEvent(call, event);
      }
    };
  }

  function handleAnswer(call, { requestId }) {
    call.answerRequestId = requestId;
    emitEvent({ type: 'answered', callId: call.callId });
  }

  function handleEnd({ callId }, reason) {
    callsById.delete(callId);
    emitEvent({ type: 'ended', callId, reason });
  }

  Telecom.addCallSessionAddedListener(({ session }) => trackIncomingSession(session));
  Telecom.addCallAnsweredListener(createSessionListener(handleAnswer));
  Telecom.addCallEndedListener(createSessionListener((call) => handleEnd(call, 'hung-up')));
  Telecom.addReportedCallEndedListener(
    createSessionListener((call, { reason }) => handleEnd(call, reason === 'unanswered' ? 'no-answer' : 'failed')),
  );
  Telecom.addCallSessionRemovedListener(createSessionListener((call) => handleEnd(call, 'failed')));
  Telecom.addSetMutedActionListener(
    createSessionListener(({ callId }, { isMuted }) => emitEvent({ type: 'muteChanged', callId, isMuted })),
  );
  Telecom.addSetHeldActionListener(
    createSessionListener(({ callId }, { isOnHold }) => emitEvent({ type: 'holdChanged', callId, isHeld: isOnHold })),
  );
  Telecom.addAudioRouteChangedListener(({ currentRoute }) => {
    const isSpeakerOn = currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker');
    emitEvent({ type: 'speakerChanged', isSpeakerOn });
  });
  Telecom.addVoIPPushTokenUpdatedListener(() => emitEvent({ type: 'voipTokenChanged' }));

  /** Does nothing for a call that a push has reported. Rejects when the system refuses, as in Do Not Disturb. */
  async function reportIncomingCall(incomingCall) {
    await trackActiveSession();
    if (callsById.has(incomingCall.serverCallId)) {
      return;
    }
    try {
      await Telecom.reportIncomingCall(incomingCall);
    } catch (error) {
      // Android also refuses when the push arrived in the meantime.
      await trackActiveSession();
      if (!callsById.has(incomingCall.serverCallId)) {
        throw error;
      }
    }
  }

  async function startOutgoingCall(callId, participant) {
    const sessionId = await Telecom.startOutgoingCall(participant, { hasVideo: false });
    callsById.set(callId, { callId, sessionId });
  }

  /** Leads to an `answered` event. */
  async function answerCall(callId) {
    if (!callsById.has(callId)) {
      throw new Error(`Call ${callId} has no system call session`);
    }
    await Telecom.answerCall(callsById.get(callId).sessionId);
  }

  async function reportConnected(callId) {
    const call = callsById.get(callId);
    if (!call) {
      return;
    }
    // On iOS, the category that was set for the ring may be gone: the library restores the earlier one when CallKit
    // refuses a second report of the call, and a player or recorder that stops sets a category without a microphone.
    Telecom.prepareAudioSessionForCall(false);
    if (call.answerRequestId) {
      const { answerRequestId } = call;
      call.answerRequestId = null;
      await Telecom.fulfillIncomingCallConnected(answerRequestId);
    } else {
      await Telecom.reportOutgoingCallConnected(call.sessionId);
    }
  }

  async function reportEnded(callId, reason) {
    const call = callsById.get(callId);
    if (!call) {
      return;
    }
    callsById.delete(callId);
    if (call.answerRequestId) {
      await Telecom.failIncomingCallConnected(call.sessionId, call.answerRequestId);
    }
    await Telecom.reportCallEnded(call.sessionId, NATIVE_END_REASONS[reason] ?? 'failed');
  }

  async function updateSession(callId, setValue, value) {
    if (callsById.has(callId)) {
      await setValue(callsById.get(callId).sessionId, value);
    }
  }

  return {
    reportIncomingCall,
    startOutgoingCall,
    answerCall,
    reportConnected,
    reportEnded,
    endAllCalls: () => Promise.all([...callsById.keys()].map((callId) => reportEnded(callId, 'hung-up'))),
    setMuted: (callId, isMuted) => updateSession(callId, Telecom.setMuted, isMuted),
    setHeld: (callId, isHeld) => updateSession(callId, Telecom.setHeld, isHeld),
    setSpeakerOn: (isSpeakerOn) => Telecom.setAudioSessionPortOverride(isSpeakerOn),
    hasMicrophonePermission,
    requestMicrophonePermission,
    getVoipToken,
    subscribeToEvents,
  };
}
