import { randomUUID } from 'node:crypto';

export const FAKE_SIP_PASSWORD = 'dostika-sip';

const RING_TIMEOUT_MS = 30000;
// Each number is the SIP status that it stands for.
const END_REASONS_BY_NUMBER = { 486: 'busy', 404: 'unknown-number', 480: 'no-answer' };

/**
 * Routes calls between fake softphones and outside parties, without audio. Like a real PBX, it passes each event of a
 * call to an extension to `postEvent`, and holds that call until a client registers. An outside party answers after
 * `answerDelayMs`.
 */
export function createFakePbx({ postEvent, answerDelayMs = 0 }) {
  const clients = new Set();
  const callsById = new Map();

  function listClients(extension) {
    return [...clients].filter((client) => client.extension === extension);
  }

  function postCallEvent(event, { callId, from, to }) {
    return postEvent({ event, callId, extension: to, from });
  }

  function addCall({ callId, from, to, caller }) {
    const parties = new Set(caller ? [caller] : []);
    const call = { callId, from, to, caller, parties, status: 'ringing', isHeld: false, isMuted: false, digits: '' };
    callsById.set(callId, call);
    return call;
  }

  function notifyParties({ callId, parties }, message) {
    parties.forEach((client) => client.sendMessage({ ...message, callId }));
  }

  function endCall(call, reason) {
    clearTimeout(call.timer);
    Object.assign(call, { status: 'ended', reason });
    notifyParties(call, { type: 'ended', reason });
    if (call.transferSource?.status === 'connected') {
      notifyParties(call.transferSource, { type: 'transferFailed', reason });
    }
  }

  async function cancelCall(call, event) {
    endCall(call, event === 'timeout' ? 'no-answer' : 'cancelled');
    if (call.isToExtension) {
      await postCallEvent(event, call);
    }
  }

  function connectCall(call, callee) {
    clearTimeout(call.timer);
    for (const client of [...call.parties].filter((party) => party !== call.caller && party !== callee)) {
      call.parties.delete(client);
      client.sendMessage({ type: 'ended', callId: call.callId, reason: 'answered-elsewhere' });
    }
    call.status = 'connected';
    notifyParties(call, { type: 'connected' });
    if (call.transferSource?.status === 'connected') {
      endCall(call.transferSource, 'transferred');
    }
  }

  function deliverInvites() {
    for (const call of [...callsById.values()].filter(({ status }) => status === 'ringing')) {
      for (const client of listClients(call.to).filter((candidate) => !call.parties.has(candidate))) {
        call.parties.add(client);
        client.sendMessage({ type: 'incoming', callId: call.callId, callerId: call.from });
      }
    }
  }

  async function offerCall(call) {
    call.isToExtension = true;
    call.timer = setTimeout(() => cancelCall(call, 'timeout').catch(console.error), RING_TIMEOUT_MS);
    deliverInvites();
    await postCallEvent('ringing', call);
  }

  async function routeCall(call) {
    const number = call.to;
    if (number in END_REASONS_BY_NUMBER) {
      endCall(call, END_REASONS_BY_NUMBER[number]);
      return;
    }
    notifyParties(call, { type: 'ringing' });
    if (listClients(number).length > 0) {
      await offerCall(call);
    } else {
      call.timer = setTimeout(() => connectCall(call, null), answerDelayMs);
    }
  }

  async function transferCall(call, number) {
    // Only an outside party follows a transfer; the app declines one.
    if (call.parties.size > 1) {
      notifyParties(call, { type: 'transferFailed', reason: 'rejected' });
      return;
    }
    const nextCall = addCall({
      callId: randomUUID(),
      from: call.caller ? call.to : call.from,
      to: number,
      caller: null,
    });
    nextCall.transferSource = call;
    await routeCall(nextCall);
  }

  // `client` is null for the outside party.
  async function hangUpCall(call, client) {
    if (call.status === 'connected') {
      endCall(call, 'hung-up');
    } else if (call.status === 'ringing' && client === call.caller) {
      await cancelCall(call, 'cancelled');
    } else if (call.status === 'ringing') {
      endCall(call, 'busy');
    }
  }

  function registerClient(client, { extension, password }) {
    const isAccepted = password === FAKE_SIP_PASSWORD;
    client.extension = isAccepted ? extension : null;
    client.sendMessage({ type: 'registration', status: isAccepted ? 'registered' : 'wrong-sip-credentials' });
    deliverInvites();
  }

  async function handleMessage(client, message) {
    const call = callsById.get(message.callId);
    const handlersByType = {
      register: () => registerClient(client, message),
      dial: () =>
        routeCall(addCall({ callId: message.callId, from: client.extension, to: message.number, caller: client })),
      transfer: () => transferCall(call, message.number),
      answer: () => call.status === 'ringing' && connectCall(call, client),
      hold: () => Object.assign(call, { isHeld: message.isHeld }),
      mute: () => Object.assign(call, { isMuted: message.isMuted }),
      dtmf: () => Object.assign(call, { digits: call.digits + message.digit }),
      hangup: () => hangUpCall(call, client),
    };
    await handlersByType[message.type]();
  }

  return {
    /** Returns a softphone's end of a new connection. As on a network, no message arrives synchronously. */
    openConnection({ onMessage }) {
      const client = { extension: null, sendMessage: (message) => Promise.resolve(message).then(onMessage) };
      clients.add(client);
      return {
        sendMessage: (message) => handleMessage(client, message).catch(console.error),
        closeConnection: () => clients.delete(client),
      };
    },

    /** Calls an extension from outside. Resolves once the `ringing` event is posted. */
    ringExtension: ({ extension, from }) =>
      offerCall(addCall({ callId: randomUUID(), from, to: extension, caller: null })),

    /** Hangs up every call as its outside party. */
    hangUpCalls: () => Promise.all([...callsById.values()].map((call) => hangUpCall(call, null))),

    listCalls: () => [...callsById.values()].map(({ caller, parties, timer, transferSource, ...fields }) => fields),

    stopTimers: () => callsById.forEach(({ timer }) => clearTimeout(timer)),
  };
}
