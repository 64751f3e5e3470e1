import wrtc from '@roamhq/wrtc';
import { WebSocket } from 'ws';

import { createSoftphoneGateway } from '../../../src/adapters/calls/createSoftphoneGateway.js';
import { createSoftphoneClient } from '../../support/calls/softphoneClients.js';
import { createToneDetector, createToneStream } from './tones.js';

const peerConnections = [];
const sockets = [];

// The globals that React Native and its WebRTC library provide on a phone. These also record their instances.
Object.assign(globalThis, {
  window: globalThis,
  RTCSessionDescription: wrtc.RTCSessionDescription,
  RTCPeerConnection: class extends wrtc.RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      peerConnections.push(this);
    }
  },
  WebSocket: class extends WebSocket {
    receivedMessages = [];

    constructor(url, protocol) {
      super(url, protocol);
      sockets.push(this);
      this.on('message', (data) => this.receivedMessages.push(String(data)));
    }
  },
});

/** Consecutive extensions have different tones. */
export function getToneFrequency(extension) {
  return Number(extension) % 2 === 0 ? 500 : 900;
}

/** The production adapter, with a tone as its microphone. */
export function createSipClient(credentials) {
  const { extension } = credentials;
  let microphoneTrack = null;
  let toneDetector = null;

  async function openMicrophone() {
    const stream = createToneStream(getToneFrequency(extension));
    [microphoneTrack] = stream.getTracks();
    return stream;
  }

  function findReceivedTrack() {
    const peerConnection = peerConnections
      .filter(({ signalingState }) => signalingState !== 'closed')
      .find((candidate) => candidate.getSenders().some(({ track }) => track?.id === microphoneTrack.id));
    return peerConnection.getReceivers()[0].track;
  }

  function findSocket() {
    const isOwnRegistration = (message) => /CSeq: \d+ REGISTER/.test(message) && message.includes(`sip:${extension}@`);
    return sockets.findLast(({ receivedMessages }) => receivedMessages.some(isOwnRegistration));
  }

  const client = createSoftphoneClient(createSoftphoneGateway({ openMicrophone }), credentials);
  return {
    ...client,
    isHearingTone(frequency) {
      toneDetector ??= createToneDetector(findReceivedTrack());
      return toneDetector.hasTone(frequency);
    },
    getReceivedDigits: () =>
      findSocket()
        .receivedMessages.map((message) => /^INFO .*Signal=(\S)/s.exec(message)?.[1] ?? '')
        .join(''),
    isMicrophoneOpen: () => microphoneTrack.readyState === 'live',
    dropSocket: () => findSocket().terminate(),
    stopClient() {
      toneDetector?.stopDetector();
      client.gateway.unregister();
    },
  };
}
