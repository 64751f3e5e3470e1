import { randomUUID } from 'node:crypto';

import { waitUntil } from '../waitUntil.js';

/** Wraps a SoftphoneGateway and records its events. */
export function createSoftphoneClient(gateway, credentials) {
  const events = [];
  gateway.subscribeToEvents((event) => events.push(event));

  /** Resolves to the registration status. */
  async function registerExtension(overrides) {
    gateway.register({ ...credentials, ...overrides });
    const event = await waitUntil(() => events.find(({ status }) => status && status !== 'connecting'));
    return event.status;
  }

  /** Resolves to the call id. */
  async function dialNumber(number) {
    const callId = randomUUID();
    await gateway.dial(callId, number);
    return callId;
  }

  return {
    gateway,
    extension: credentials.extension,
    registerExtension,
    dialNumber,
    waitForEvent: (type) => waitUntil(() => events.find((event) => event.type === type)),
  };
}

let lastExtension = 1000;

/** Each test has its own extensions, so that it never meets another test's registrations. */
export function allocateExtension() {
  lastExtension += 1;
  return String(lastExtension);
}

export async function registerClient(createClient, extension = allocateExtension()) {
  const client = createClient(extension);
  await client.registerExtension();
  return client;
}

export async function startRingingCall(createClient) {
  const [caller, callee] = await Promise.all([registerClient(createClient), registerClient(createClient)]);
  const outgoingCallId = await caller.dialNumber(callee.extension);
  const { callId: incomingCallId } = await callee.waitForEvent('incoming');
  await caller.waitForEvent('ringing');
  return { caller, callee, outgoingCallId, incomingCallId };
}

export async function startConnectedCall(createClient) {
  const call = await startRingingCall(createClient);
  await call.callee.gateway.answer(call.incomingCallId);
  await Promise.all([call.caller.waitForEvent('connected'), call.callee.waitForEvent('connected')]);
  return call;
}

/** Connects an outside party, whose caller ID is `from`, to `agent`. `teammate` is registered and idle. */
export async function answerOutsideCall({ createClient, ringExtension }) {
  const [agent, teammate] = await Promise.all([registerClient(createClient), registerClient(createClient)]);
  const from = allocateExtension();
  await ringExtension({ extension: agent.extension, from });
  const callId = await answerIncomingCall(agent);
  return { agent, teammate, from, callId };
}

/** Resolves to the call id once the call is connected. */
export async function answerIncomingCall(client) {
  const { callId } = await client.waitForEvent('incoming');
  await client.gateway.answer(callId);
  await client.waitForEvent('connected');
  return callId;
}
