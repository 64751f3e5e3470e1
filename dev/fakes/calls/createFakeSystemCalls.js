import { createEventChannel } from '../../../src/adapters/calls/createEventChannel.js';

/** A system call screen that draws nothing. Like the real one, it rings and can be answered while the app is closed. */
export function createFakeSystemCalls({ voipToken = null, isMicrophoneGranted = true } = {}) {
  const { emitEvent, subscribeToEvents } = createEventChannel();
  const callsById = new Map();
  let hasPermission = isMicrophoneGranted;

  async function updateCall(callId, changes) {
    if (callsById.has(callId)) {
      Object.assign(callsById.get(callId), changes);
    }
  }

  async function reportIncomingCall(incomingCall) {
    const callId = incomingCall.serverCallId;
    if (!callsById.has(callId)) {
      callsById.set(callId, { callId, status: 'ringing', displayName: incomingCall.caller.displayName });
      emitEvent({ type: 'ringing', incomingCall });
    }
  }

  async function answerCall(callId) {
    await updateCall(callId, { status: 'connecting' });
    emitEvent({ type: 'answered', callId });
  }

  return {
    reportIncomingCall,
    async startOutgoingCall(callId, { displayName }) {
      callsById.set(callId, { callId, status: 'connecting', displayName });
    },
    answerCall,
    reportConnected: (callId) => updateCall(callId, { status: 'connected' }),
    reportEnded: async (callId) => callsById.delete(callId),
    endAllCalls: async () => callsById.clear(),
    setMuted: (callId, isMuted) => updateCall(callId, { isMuted }),
    setHeld: (callId, isHeld) => updateCall(callId, { isHeld }),
    setSpeakerOn: (isSpeakerOn) => callsById.forEach(({ callId }) => updateCall(callId, { isSpeakerOn })),
    hasMicrophonePermission: () => hasPermission,
    requestMicrophonePermission: async () => hasPermission,
    getVoipToken: () => voipToken,
    subscribeToEvents,
    controls: {
      emitEvent,
      listCalls: () => [...callsById.values()],
      denyMicrophone() {
        hasPermission = false;
      },
    },
  };
}
