import { createInboundCallId } from '@dostika/domain/calls';
import isDeepEqual from 'fast-deep-equal';
import JsSIP from 'jssip';

// Node loads this file in the interoperability tests, so its imports have extensions.
import { createEventChannel } from './createEventChannel.js';
import { createSipCall } from './createSipCall.js';

const CREDENTIAL_STATUS_CODES = [401, 403, 404, 407];

/**
 * SoftphoneGateway: SIP over WebSocket, on the WebRTC globals. `openMicrophone` resolves to a MediaStream.
 * A method does nothing for a `callId` that has ended. The events are:
 * - `{ type: 'registration', status }`: `connecting`, `registered`, `wrong-sip-credentials` or `pbx-unreachable`.
 * - `{ type: 'incoming', callId, callerId }`.
 * - `{ type: 'ringing' | 'connected', callId }`; `connected` means that audio flows.
 * - `{ type: 'ended', callId, reason }`.
 */
export function createSoftphoneGateway({ openMicrophone }) {
  const { emitEvent, subscribeToEvents } = createEventChannel();
  const callsById = new Map();
  let userAgent = null;
  let currentCredentials = null;
  let registrationStatus = null;

  function setRegistrationStatus(status) {
    registrationStatus = status;
    emitEvent({ type: 'registration', status });
  }

  function addCall(callId) {
    const call = createSipCall({
      iceServers: currentCredentials.iceServers,
      openMicrophone,
      onEvent(event) {
        if (event.type === 'ended') {
          callsById.delete(callId);
        }
        emitEvent({ ...event, callId });
      },
    });
    callsById.set(callId, call);
    return call;
  }

  function handleNewSession({ session, request }) {
    if (session.direction !== 'incoming') {
      return;
    }
    const callId = createInboundCallId(currentCredentials.extension, request.getHeader('X-Call-Id') ?? request.call_id);
    // A PBX that forks to every new registration can offer one call twice.
    if (callsById.has(callId)) {
      session.terminate();
      return;
    }
    addCall(callId).attachSession(session);
    emitEvent({ type: 'incoming', callId, callerId: session.remote_identity.uri.user ?? '' });
  }

  function handleRegistered() {
    setRegistrationStatus('registered');
    callsById.forEach((call) => call.verifyDialog());
  }

  function handleRegistrationFailure({ response }) {
    const isRefused = CREDENTIAL_STATUS_CODES.includes(response?.status_code);
    setRegistrationStatus(isRefused ? 'wrong-sip-credentials' : 'pbx-unreachable');
  }

  function unregisterExtension() {
    callsById.forEach((call) => call.endCall('hung-up'));
    userAgent?.removeAllListeners();
    userAgent?.stop();
    userAgent = null;
    currentCredentials = null;
  }

  function startUserAgent(credentials) {
    const { webSocketUrl, domain, extension, password } = credentials;
    userAgent = new JsSIP.UA({
      sockets: [new JsSIP.WebSocketInterface(webSocketUrl)],
      uri: `sip:${extension}@${domain}`,
      password,
      // Android pauses JavaScript timers in the background, so the PBX refreshes the session.
      session_timers: false,
    });
    currentCredentials = credentials;
    userAgent.on('registered', handleRegistered);
    userAgent.on('registrationFailed', handleRegistrationFailure);
    userAgent.on('disconnected', () => setRegistrationStatus('pbx-unreachable'));
    userAgent.on('newRTCSession', handleNewSession);
    setRegistrationStatus('connecting');
    userAgent.start();
  }

  /** Also refreshes a registration, which makes a PBX deliver a held call. It never interrupts a call. */
  function registerExtension(credentials) {
    const isUsable = ['connecting', 'registered'].includes(registrationStatus);
    const shouldKeepUserAgent = callsById.size > 0 || (isUsable && isDeepEqual(credentials, currentCredentials));
    if (!shouldKeepUserAgent) {
      unregisterExtension();
      startUserAgent(credentials);
    } else if (userAgent.isConnected()) {
      userAgent.register();
    }
  }

  async function dialNumber(callId, number) {
    if (!userAgent) {
      throw new Error(`Cannot dial call ${callId} before register()`);
    }
    await addCall(callId).dialNumber(userAgent, number);
  }

  return {
    register: registerExtension,
    unregister: unregisterExtension,
    dial: dialNumber,
    answer: async (callId) => callsById.get(callId)?.answerCall(),
    /** Resolves when the other party has accepted the change. */
    hold: async (callId, isHeld) => callsById.get(callId)?.setHeld(isHeld),
    mute: (callId, isMuted) => callsById.get(callId)?.setMuted(isMuted),
    sendDtmf: (callId, digit) => callsById.get(callId)?.sendDigit(digit),
    /**
     * A blind transfer. Resolves to `transferred` once `number` has answered, which ends the call with that reason, or
     * to `ended` when the call ends first. After `busy`, `no-answer`, `unknown-number` or `rejected`, the call continues.
     */
    transferCall: async (callId, number) => callsById.get(callId)?.transferCall(number) ?? 'ended',
    /** An unanswered incoming call gets busy. */
    hangup: (callId) => callsById.get(callId)?.endCall('hung-up'),
    subscribeToEvents,
  };
}
