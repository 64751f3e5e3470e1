import { connectFakePbx } from '../../../dev/seed/connectFakePbx.js';
import { postPbxEvent } from '../../../dev/servers/pbx/postPbxEvent.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const CALL_ID = 'in-1001-c1_pbx';
const NUMBER = '+905551112233';

async function createPbxWorkspace() {
  const workspace = await backend.createWorkspace();
  await connectFakePbx(workspace, []);

  async function postEvent(event, { secret, workspaceId = workspace.workspaceRef.id, ...fields } = {}) {
    const pbxEvent = { event, callId: 'c1@pbx', extension: '1001', from: '05551112233', ...fields };
    return (await postPbxEvent({ functionsUrl: backend.functionsUrl, workspaceId, secret }, pbxEvent)).status;
  }

  async function listPushKinds() {
    await workspace.runPendingJobs();
    return (await workspace.listPushes()).map(({ payload }) => payload.kind);
  }

  return {
    ...workspace,
    postEvent,
    listPushKinds,
    listCalls: () => workspace.listDocuments('calls'),
    updateAgent: (fields) => workspace.workspaceRef.collection('users').doc(workspace.agent.id).update(fields),
  };
}

test('ringing pushes the call to the owner of the extension', async () => {
  const { agent, postEvent, listPushes } = await createPbxWorkspace();

  await postEvent('ringing');

  expect(await listPushes()).toMatchObject([
    { userId: agent.id, payload: { incomingCall: { serverCallId: CALL_ID } } },
  ]);
});

test('a national caller ID matches the contact with that international number', async () => {
  const { agent, postEvent, runOperationAs, listCalls } = await createPbxWorkspace();
  const phones = [{ number: NUMBER, country: 'TR' }];
  const { contactId } = await runOperationAs(agent, 'createContact', { name: 'Elif Şahin', phones });

  await postEvent('ringing');

  expect(await listCalls()).toMatchObject([{ contactId, contactName: 'Elif Şahin', number: NUMBER }]);
});

test("a call from an extension has the teammate's name", async () => {
  const { postEvent, listCalls } = await createPbxWorkspace();

  await postEvent('ringing', { from: '1002' });

  expect(await listCalls()).toMatchObject([{ contactId: null, contactName: 'Bora Agent' }]);
});

test('repeated events ring once and notify of one missed call', async () => {
  const { postEvent, listPushKinds } = await createPbxWorkspace();

  await Promise.all([postEvent('ringing'), postEvent('ringing')]);
  await Promise.all([postEvent('cancelled'), postEvent('cancelled'), postEvent('timeout')]);

  expect(await listPushKinds()).toEqual(['incomingCall', 'missedCall']);
});

test('a cancel before its ring event records one missed call and does not ring', async () => {
  const { postEvent, listCalls, listPushKinds } = await createPbxWorkspace();

  await postEvent('cancelled');
  await postEvent('ringing');

  expect(await listCalls()).toMatchObject([{ status: 'missed', isCallbackPending: true }]);
  expect(await listPushKinds()).toEqual(['missedCall']);
});

test('a missed call that the phone and the PBX both report is notified once', async () => {
  const { agent, postEvent, runOperationAs, listPushKinds } = await createPbxWorkspace();

  await Promise.all([
    postEvent('timeout'),
    runOperationAs(agent, 'recordMissedCall', { callId: CALL_ID, number: NUMBER }),
  ]);

  expect(await listPushKinds()).toEqual(['missedCall']);
});

test('a declined call is not notified', async () => {
  const { agent, runOperationAs, listPushKinds } = await createPbxWorkspace();

  await runOperationAs(agent, 'recordMissedCall', { callId: CALL_ID, number: NUMBER, isDeclined: true });

  expect(await listPushKinds()).toEqual([]);
});

test("a user cannot report another user's call as missed", async () => {
  const { otherAgent, postEvent, runOperationAs } = await createPbxWorkspace();
  await postEvent('ringing');

  const request = runOperationAs(otherAgent, 'recordMissedCall', { callId: CALL_ID, number: NUMBER });

  await expect(request).rejects.toMatchObject({ details: { reason: 'not-found' } });
});

test.each([
  ['answered', 'cancelled'],
  ['cancelled', 'answered'],
])('a call on a desk phone is not missed after %s and %s', async (firstEvent, secondEvent) => {
  const { postEvent, listPushKinds } = await createPbxWorkspace();

  await postEvent(firstEvent);
  await postEvent(secondEvent);

  expect(await listPushKinds()).toEqual([]);
});

test('a missed call joins the contact that is created for its number', async () => {
  const { agent, postEvent, runOperationAs, runPendingJobs, listCalls } = await createPbxWorkspace();
  await postEvent('timeout', { from: '+905559998877' });

  const { contactId } = await runOperationAs(agent, 'createContact', {
    name: 'Ece Kaya',
    phones: [{ number: '0555 999 88 77', country: 'TR' }],
  });
  await runPendingJobs();

  expect(await listCalls()).toMatchObject([{ contactId, contactName: 'Ece Kaya' }]);
});

test('a withheld number awaits no callback', async () => {
  const { postEvent, listCalls } = await createPbxWorkspace();

  await postEvent('timeout', { from: 'anonymous' });

  expect(await listCalls()).toMatchObject([{ status: 'missed', number: '', isCallbackPending: false }]);
});

test.each([{ availability: 'offline' }, { status: 'deactivated' }])('a user with %j is not rung', async (fields) => {
  const { postEvent, updateAgent, listPushKinds } = await createPbxWorkspace();
  await updateAgent(fields);

  expect(await postEvent('ringing')).toBe(200);
  expect(await listPushKinds()).toEqual([]);
});

test.each([
  [401, { secret: 'wrong' }],
  [401, { secret: '' }],
  [401, { workspaceId: 'unknown' }],
  [400, { callId: 7 }],
  [400, { callId: 'c'.repeat(257) }],
])('answers %i and stores nothing, case %#', async (expectedStatus, overrides) => {
  const { postEvent, listCalls } = await createPbxWorkspace();

  expect(await postEvent('ringing', overrides)).toBe(expectedStatus);
  expect(await listCalls()).toEqual([]);
});

test('a new secret replaces the previous one', async () => {
  const { admin, postEvent, runOperationAs } = await createPbxWorkspace();

  const { secret } = await runOperationAs(admin, 'rotatePbxSecret');

  expect([await postEvent('ringing'), await postEvent('ringing', { secret })]).toEqual([401, 200]);
});
