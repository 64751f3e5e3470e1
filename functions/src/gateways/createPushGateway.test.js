import { randomUUID } from 'node:crypto';

import express from 'express';

import { startHttpServer } from '../../../dev/servers/startHttpServer.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { createPushGateway } from './createPushGateway.js';
import { createPushRelayClient } from './createPushRelayClient.js';

const backend = setUpBackend();
const ROUTE = { name: 'Conversation', params: { conversationId: 'c1' } };
const ALERT = {
  eventId: 'e1',
  kind: 'newMessage',
  recordId: 'c1',
  route: ROUTE,
  title: 'Elif',
  body: 'Hello',
  at: 1000,
};

function answerWithLogs(logs) {
  return (response) => response.json({ success: 'ok', counts: 1, logs });
}

async function sendThroughRelay({ device, deviceCount = 1, payload, answerRequest = answerWithLogs([]), timeoutMs }) {
  const { agent, workspaceRef, listDocuments } = await backend.createWorkspace();
  const addDevice = () =>
    workspaceRef
      .collection(`users/${agent.id}/devices`)
      .add({ platform: 'ios', pushToken: 'token', sessionVersion: 1, ...device });
  await Promise.all(Array.from({ length: deviceCount }, addDevice));
  const requests = [];
  const relay = await startHttpServer(
    express().post('/api/push', express.json(), (request, response) => {
      requests.push({ authorization: request.get('Authorization'), ...request.body });
      answerRequest(response);
    }),
  );

  const pushRelay = createPushRelayClient({ url: relay.url, secret: 'secret', timeoutMs });
  const gateway = createPushGateway({ ...backend.services, pushRelay, bundleId: 'com.shop.app' });
  await gateway.send(agent.id, { workspaceId: workspaceRef.id, ...ALERT, ...payload }).finally(relay.stopServer);

  return {
    requests,
    devices: await listDocuments(`users/${agent.id}/devices`),
    notifications: await listDocuments(`users/${agent.id}/notifications`),
  };
}

test("relays to at most 10 of a user's devices", async () => {
  expect((await sendThroughRelay({ deviceCount: 11 })).requests).toHaveLength(10);
});

test('relays nothing to a device that registered before a password reset', async () => {
  const tokensValidAfterTime = new Date(Date.now() + 3600000).toUTCString();
  jest.spyOn(backend.services.auth, 'getUser').mockImplementation(async (uid) => ({ uid, tokensValidAfterTime }));

  expect((await sendThroughRelay({})).requests).toEqual([]);
});

test('posts an iOS alert with the bearer secret', async () => {
  const { requests } = await sendThroughRelay({});

  expect(requests).toMatchObject([
    {
      authorization: 'Bearer secret',
      notifications: [
        {
          platform: 1,
          tokens: ['token'],
          topic: 'com.shop.app',
          push_type: 'alert',
          title: 'Elif',
          message: 'Hello',
          collapse_id: 'c1',
          data: { body: { route: ROUTE } },
        },
      ],
    },
  ]);
});

test('posts an Android alert as a data message', async () => {
  const { requests } = await sendThroughRelay({ device: { platform: 'android' } });

  expect(requests[0].notifications).toEqual([
    {
      platform: 2,
      tokens: ['token'],
      priority: 'high',
      data: {
        title: 'Elif',
        message: 'Hello',
        channelId: 'default',
        tag: 'c1',
        body: expect.objectContaining({ route: ROUTE }),
      },
    },
  ]);
});

test('keeps a long text within the 4,096-byte limit', async () => {
  const { requests } = await sendThroughRelay({ payload: { title: '😀'.repeat(2000), body: '😀'.repeat(2000) } });

  expect(Buffer.byteLength(JSON.stringify(requests[0].notifications[0]))).toBeLessThan(4096);
});

test('posts nothing for a device of a revoked session', async () => {
  expect((await sendThroughRelay({ device: { sessionVersion: 0 } })).requests).toEqual([]);
});

test.each([
  ['Unregistered', 0],
  ['BadDeviceToken', 1],
])('the error %s leaves %i devices', async (error, expectedCount) => {
  const { devices } = await sendThroughRelay({
    answerRequest: answerWithLogs([{ type: 'failed-push', token: '**k**', error }]),
  });

  expect(devices).toHaveLength(expectedCount);
});

test.each([
  ['fails', { answerRequest: (response) => response.sendStatus(500) }],
  ['does not answer', { answerRequest: jest.fn(), timeoutMs: 50 }],
])('stores the notification when the relay %s', async (description, options) => {
  expect((await sendThroughRelay(options)).notifications).toMatchObject([{ id: 'c1', isRead: false }]);
});

test("claiming a phone removes its previous user's registration", async () => {
  const { agent, otherAgent, workspaceRef, runOperationAs, listDocuments } = await backend.createWorkspace();
  const deviceId = randomUUID();
  await workspaceRef.collection(`users/${agent.id}/devices`).doc(deviceId).set({ deviceId });

  await runOperationAs(otherAgent, 'claimDevice', { deviceId });

  expect(await listDocuments(`users/${agent.id}/devices`)).toEqual([]);
});
