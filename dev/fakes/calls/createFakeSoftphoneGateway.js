import { createInboundCallId } from '@dostika/domain/calls';

import { createListenerSet } from '../createListenerSet.js';

/** A SoftphoneGateway without audio. `openConnection({ onMessage, onClose })` connects it to a fake PBX. */
export function createFakeSoftphoneGateway(openConnection) {
  const { addListener, notifyListeners } = createListenerSet();
  const pbxCallIdsByCallId = new Map();
  const transferResolversByCallId = new Map();
  let connection = null;
  let extension = null;

  function reportEnd(callId, reason) {
    if (pbxCallIdsByCallId.delete(callId)) {
      notifyListeners({ type: 'ended', callId, reason });
      transferResolversByCallId.get(callId)?.(reason === 'transferred' ? reason : 'ended');
    }
  }

  function handleMessage(message) {
    if (message.type === 'registration') {
      notifyListeners(message);
      return;
    }
    if (message.type === 'incoming') {
      pbxCallIdsByCallId.set(createInboundCallId(extension, message.callId), message.callId);
    }
    const callId = [...pbxCallIdsByCallId.keys()].find((id) => pbxCallIdsByCallId.get(id) === message.callId);
    if (message.type === 'ended') {
      reportEnd(callId, message.reason);
    } else if (message.type === 'transferFailed') {
      transferResolversByCallId.get(callId)?.(message.reason);
    } else if (callId) {
      notifyListeners({ ...message, callId });
    }
  }

  function handleClose() {
    connection = null;
    [...pbxCallIdsByCallId.keys()].forEach((callId) => reportEnd(callId, 'connection-lost'));
    notifyListeners({ type: 'registration', status: 'pbx-unreachable' });
  }

  function sendCallMessage(callId, message) {
    if (pbxCallIdsByCallId.has(callId)) {
      connection.sendMessage({ ...message, callId: pbxCallIdsByCallId.get(callId) });
    }
  }

  function hangUpCall(callId) {
    sendCallMessage(callId, { type: 'hangup' });
    reportEnd(callId, 'hung-up');
  }

  function registerExtension(credentials) {
    if (!connection) {
      notifyListeners({ type: 'registration', status: 'connecting' });
      connection = openConnection({ onMessage: handleMessage, onClose: handleClose });
    }
    extension = credentials.extension;
    connection.sendMessage({ type: 'register', extension, password: credentials.password });
  }

  function unregisterExtension() {
    [...pbxCallIdsByCallId.keys()].forEach(hangUpCall);
    connection?.closeConnection();
    connection = null;
  }

  async function dialNumber(callId, number) {
    if (!connection) {
      throw new Error(`Cannot dial call ${callId} before register()`);
    }
    pbxCallIdsByCallId.set(callId, callId);
    sendCallMessage(callId, { type: 'dial', number });
  }

  async function transferCall(callId, number) {
    if (!pbxCallIdsByCallId.has(callId)) {
      return 'ended';
    }
    return new Promise((resolve) => {
      transferResolversByCallId.set(callId, resolve);
      sendCallMessage(callId, { type: 'transfer', number });
    });
  }

  return {
    register: registerExtension,
    unregister: unregisterExtension,
    dial: dialNumber,
    answer: async (callId) => sendCallMessage(callId, { type: 'answer' }),
    hold: async (callId, isHeld) => sendCallMessage(callId, { type: 'hold', isHeld }),
    mute: (callId, isMuted) => sendCallMessage(callId, { type: 'mute', isMuted }),
    sendDtmf: (callId, digit) => sendCallMessage(callId, { type: 'dtmf', digit }),
    transferCall,
    hangup: hangUpCall,
    subscribeToEvents: addListener,
  };
}
