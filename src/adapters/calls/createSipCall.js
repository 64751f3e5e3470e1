import JsSIP from 'jssip';

import { referCall } from './referCall.js';

const { causes } = JsSIP.C;
const BUSY_STATUS_CODE = 486;
const ICE_GATHERING_TIMEOUT_MS = 1500;

const END_REASONS_BY_CAUSE = {
  [causes.BYE]: 'hung-up',
  [causes.CANCELED]: 'cancelled',
  [causes.BUSY]: 'busy',
  [causes.REJECTED]: 'rejected',
  [causes.NOT_FOUND]: 'unknown-number',
  [causes.ADDRESS_INCOMPLETE]: 'unknown-number',
  [causes.UNAVAILABLE]: 'no-answer',
  [causes.NO_ANSWER]: 'no-answer',
  [causes.EXPIRES]: 'no-answer',
  [causes.CONNECTION_ERROR]: 'connection-lost',
  [causes.REQUEST_TIMEOUT]: 'connection-lost',
  // JsSIP reports an ICE failure with this cause.
  [causes.RTP_TIMEOUT]: 'connection-lost',
};

function getEndReason({ cause, message }) {
  // RFC 3326: a PBX cancels the other branches of an answered call with this reason.
  if (cause === causes.CANCELED && /cause\s*=\s*200\b/.test(message?.getHeader('Reason') ?? '')) {
    return 'answered-elsewhere';
  }
  return END_REASONS_BY_CAUSE[cause] ?? 'failed';
}

/** One call's JsSIP session and microphone stream. `onEvent` gets `ringing`, `connected` and, exactly once, `ended`. */
export function createSipCall({ iceServers, openMicrophone, onEvent }) {
  const finalCandidateType = iceServers.some(({ urls }) => urls.startsWith('turn')) ? 'relay' : 'srflx';
  let session = null;
  let microphoneStream = null;
  let gatheringTimer;
  let resolveHold;
  let isConnected = false;
  let isEnded = false;

  // JsSIP does not stop a stream that it was given.
  function closeMicrophone() {
    microphoneStream?.getTracks().forEach((track) => track.stop());
  }

  function reportEnd(reason) {
    if (!isEnded) {
      isEnded = true;
      clearTimeout(gatheringTimer);
      closeMicrophone();
      resolveHold?.();
      onEvent({ type: 'ended', reason });
    }
  }

  // With early media ICE connects before the answer; otherwise after it.
  function reportIfConnected() {
    const hasAudio = ['connected', 'completed'].includes(session.connection.iceConnectionState);
    if (hasAudio && session.isEstablished() && !isConnected) {
      isConnected = true;
      onEvent({ type: 'connected' });
    }
  }

  function watchConnection(peerConnection) {
    peerConnection.addEventListener('iceconnectionstatechange', reportIfConnected);
  }

  // JsSIP waits for gathering to complete, which takes until an unreachable ICE server times out.
  function limitGathering({ candidate, ready }) {
    clearTimeout(gatheringTimer);
    if (candidate.candidate.includes(` typ ${finalCandidateType}`)) {
      ready();
    } else {
      gatheringTimer = setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
    }
  }

  function attachSession(rtcSession) {
    session = rtcSession;
    session.on('icecandidate', limitGathering);
    session.on('confirmed', reportIfConnected);
    session.on('ended', (event) => reportEnd(getEndReason(event)));
    session.on('failed', (event) => reportEnd(getEndReason(event)));
    // Following a REFER would let the other party dial any number from this extension.
    session.on('refer', ({ reject }) => reject());
    if (session.direction === 'outgoing') {
      watchConnection(session.connection);
      session.on('progress', () => onEvent({ type: 'ringing' }));
    } else {
      session.on('peerconnection', ({ peerconnection }) => watchConnection(peerconnection));
    }
  }

  function endCall(reason) {
    reportEnd(reason);
    if (session && !session.isEnded()) {
      const isUnanswered = session.direction === 'incoming' && !session.isEstablished();
      session.terminate(isUnanswered ? { status_code: BUSY_STATUS_CODE } : {});
    }
  }

  /** Opens the microphone and passes JsSIP's media options to `sendRequest`, unless the call ends meanwhile. */
  async function startMedia(sendRequest) {
    try {
      microphoneStream = await openMicrophone();
      if (isEnded) {
        closeMicrophone();
        return;
      }
      // React Native WebRTC rewrites the server objects that it is given.
      const pcConfig = { iceServers: iceServers.map((server) => ({ ...server })) };
      sendRequest({ mediaStream: microphoneStream, pcConfig });
    } catch (error) {
      endCall('failed');
      throw error;
    }
  }

  function setHeld(isHeld) {
    return new Promise((resolve, reject) => {
      if (session.isOnHold().local === isHeld) {
        resolve();
      } else if (isHeld ? session.hold({}, resolve) : session.unhold({}, resolve)) {
        resolveHold = resolve;
      } else {
        reject(new Error(`Cannot set isHeld to ${isHeld} while a re-INVITE is pending`));
      }
    });
  }

  async function transferCall(number) {
    const result = await referCall(session, number);
    if (result === 'transferred') {
      endCall(result);
    }
    return result;
  }

  // A BYE sent while the socket was down is lost. JsSIP ends the session when the peer refuses this re-INVITE.
  function verifyDialog() {
    if (isConnected) {
      session.renegotiate();
    }
  }

  return {
    attachSession,
    dialNumber: (userAgent, number) => startMedia((options) => attachSession(userAgent.call(number, options))),
    answerCall: () => startMedia((options) => session.answer(options)),
    setHeld,
    setMuted: (isMuted) => (isMuted ? session.mute({ audio: true }) : session.unmute({ audio: true })),
    // React Native WebRTC has no RTCDTMFSender.
    sendDigit: (digit) => session.sendDTMF(digit, { transportType: JsSIP.C.DTMF_TRANSPORT.INFO }),
    transferCall,
    verifyDialog,
    endCall,
  };
}
