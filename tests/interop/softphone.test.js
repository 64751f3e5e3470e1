import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { createInboundCallId } from '@dostika/domain/calls';
import { pbxEventSchema } from '@dostika/domain/callSchemas';
import express from 'express';

import { startHttpServer } from '../../dev/servers/startHttpServer.js';
import { defineSoftphoneContract } from '../support/calls/defineSoftphoneContract.js';
import {
  allocateExtension,
  answerIncomingCall,
  answerOutsideCall,
  registerClient,
  startConnectedCall,
} from '../support/calls/softphoneClients.js';
import { waitUntil } from '../support/waitUntil.js';
import { createSipClient, getToneFrequency } from './sip/createSipClient.js';
import { startKamailio } from './sip/startKamailio.js';
import { startOutsideCall } from './sip/startOutsideCall.js';

const EVENT_SECRET = 'interop-secret';
const pbxEvents = [];
const clients = [];

const eventServer = await startHttpServer(
  express().post('/', express.json(), (request, response) => {
    pbxEvents.push({ ...pbxEventSchema.parse(request.body), authorization: request.get('Authorization') });
    response.sendStatus(200);
  }),
);
const kamailio = await startKamailio({ eventUrl: eventServer.url, eventSecret: EVENT_SECRET });

afterEach(() => clients.splice(0).forEach((client) => client.stopClient()));
after(() => Promise.all([kamailio.stopServer(), eventServer.stopServer()]));

function createClient(extension) {
  const client = createSipClient({ ...kamailio.credentials, extension });
  clients.push(client);
  return client;
}

async function ringExtension(call) {
  clients.push(await startOutsideCall(kamailio.credentials, call));
}

function waitForPbxEvent(event, extension) {
  return waitUntil(() => pbxEvents.find((candidate) => candidate.event === event && candidate.extension === extension));
}

function waitForTone(listener, speaker) {
  return waitUntil(() => listener.isHearingTone(getToneFrequency(speaker.extension)));
}

async function callClosedApp() {
  const caller = await registerClient(createClient);
  const extension = allocateExtension();
  const outgoingCallId = await caller.dialNumber(extension);
  return { caller, extension, outgoingCallId, ringingEvent: await waitForPbxEvent('ringing', extension) };
}

defineSoftphoneContract({
  defineTest: test,
  createClient,
  ringExtension,
  getReceivedDigits: (client) => client.getReceivedDigits(),
  isHearingAudio: (client) => clients.some(({ extension }) => client.isHearingTone(getToneFrequency(extension))),
});

test('each party hears the tone of the other', async () => {
  const { caller, callee } = await startConnectedCall(createClient);

  await assert.doesNotReject(Promise.all([waitForTone(callee, caller), waitForTone(caller, callee)]));
});

test('after a transfer the teammate hears the customer', async () => {
  const { agent, teammate, from, callId } = await answerOutsideCall({ createClient, ringExtension });
  await agent.gateway.hold(callId, true);

  await Promise.all([agent.gateway.transferCall(callId, teammate.extension), answerIncomingCall(teammate)]);

  await assert.doesNotReject(waitForTone(teammate, { extension: from }));
});

test('a hang-up closes both microphones', async () => {
  const { caller, callee, outgoingCallId } = await startConnectedCall(createClient);

  caller.gateway.hangup(outgoingCallId);
  await callee.waitForEvent('ended');

  assert.deepEqual([caller.isMicrophoneOpen(), callee.isMicrophoneOpen()], [false, false]);
});

test('a call is held until the woken client registers, and then has audio', async () => {
  const { caller, extension, ringingEvent } = await callClosedApp();

  const callee = await registerClient(createClient, extension);
  await callee.waitForEvent('incoming');
  await callee.gateway.answer(createInboundCallId(extension, ringingEvent.callId));
  await callee.waitForEvent('connected');

  await assert.doesNotReject(waitForTone(callee, caller));
});

test('the PBX posts a cancel that precedes registration', async () => {
  const { caller, extension, outgoingCallId, ringingEvent } = await callClosedApp();

  caller.gateway.hangup(outgoingCallId);

  assert.deepEqual(await waitForPbxEvent('cancelled', extension), {
    event: 'cancelled',
    callId: ringingEvent.callId,
    extension,
    from: caller.extension,
    authorization: `Bearer ${EVENT_SECRET}`,
  });
});

test('a call whose BYE was lost ends after the socket reconnects', async () => {
  const { caller, callee, incomingCallId } = await startConnectedCall(createClient);

  caller.dropSocket();
  callee.gateway.hangup(incomingCallId);

  await assert.doesNotReject(caller.waitForEvent('ended'));
});

test('reports an address that is not a PBX as unreachable', async () => {
  const webSocketUrl = eventServer.url.replace('http', 'ws');

  assert.equal(await createClient(allocateExtension()).registerExtension({ webSocketUrl }), 'pbx-unreachable');
});
