import { createIncomingCallPayload } from '@dostika/domain/calls';

import { createFakeCallAdapters } from '../../../dev/fakes/calls/createFakeCallAdapters';
import { createFakePbx, FAKE_SIP_PASSWORD } from '../../../dev/fakes/calls/createFakePbx';
import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { waitUntil } from '../../../tests/support/waitUntil';
import { createAppStore } from '../createAppStore';
import { connectivityChanged } from '../device/deviceSlice';
import { documentsReceived } from '../documents/documentsSlice';
import { openOutbox } from '../outbox/outboxThunks';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { selectCurrentCall, selectWrapUp } from './callsSlice';
import { watchCalls } from './watchCalls';

let pbx;

afterEach(() => pbx.stopTimers());

// The store has no server, so it is offline: operations fail as they do when a request is lost.
async function startSoftphone() {
  pbx = createFakePbx({ postEvent: jest.fn() });
  const adapters = {
    ...createFakeCallAdapters({ openPbxConnection: pbx.openConnection, voipToken: 'voip-token' }),
    attachmentFiles: { removeImportedFiles: jest.fn().mockResolvedValue() },
    database: createFakeDatabase(),
    keyValueStorage: createFakeKeyValueStorage(),
    generateId: () => crypto.randomUUID(),
    pushGateway: { onReceive: () => jest.fn(), register: jest.fn().mockResolvedValue() },
  };
  const store = createAppStore(adapters);
  const getCall = () => selectCurrentCall(store.getState());
  store.dispatch(connectivityChanged(false));
  store.dispatch(sessionStarted({ userId: 'agent', workspaceId: 'shop', role: 'agent' }));
  await store.dispatch(openOutbox('agent'));
  const stopWatching = store.dispatch(watchCalls());
  adapters.softphoneGateway.register({ extension: '1001', password: FAKE_SIP_PASSWORD });

  const ringExtension = () => pbx.ringExtension({ extension: '1001', from: '+905551112233' });

  async function connectCall() {
    await ringExtension();
    await adapters.systemCalls.answerCall((await waitUntil(getCall)).id);
    await waitUntil(() => getCall().phase === 'connected');
    return getCall().id;
  }

  function deliverPush(callFields) {
    const call = { id: 'pushed', number: '1002', contactName: '', startedAt: Date.now(), ...callFields };
    return adapters.systemCalls.reportIncomingCall(createIncomingCallPayload(call));
  }

  return {
    ...adapters,
    ...adapters.systemCalls.controls,
    store,
    getCall,
    stopWatching,
    ringExtension,
    connectCall,
    deliverPush,
  };
}

test('a second call gets busy and leaves the first connected', async () => {
  const { connectCall, ringExtension } = await startSoftphone();
  await connectCall();

  await ringExtension();

  expect(pbx.listCalls()).toMatchObject([{ status: 'connected' }, { reason: 'busy' }]);
});

test('a call to an Offline user gets busy', async () => {
  const { store, ringExtension } = await startSoftphone();
  store.dispatch(documentsReceived({ collectionPath: 'users', documents: [{ id: 'agent', availability: 'offline' }] }));

  await ringExtension();

  expect(pbx.listCalls()).toMatchObject([{ reason: 'busy' }]);
});

test('a push older than 60 s does not ring', async () => {
  const { deliverPush, listCalls } = await startSoftphone();

  await deliverPush({ startedAt: Date.now() - 61000 });

  expect(listCalls()).toEqual([]);
});

test('a push that follows the cancel of its call does not ring', async () => {
  const { ringExtension, getCall, deliverPush, listCalls } = await startSoftphone();
  await ringExtension();
  const { id } = getCall();
  await pbx.hangUpCalls();

  await deliverPush({ id });

  expect(listCalls()).toEqual([]);
});

test('a missed call needs no wrap-up', async () => {
  const { store, ringExtension, getCall } = await startSoftphone();
  await ringExtension();

  await pbx.hangUpCalls();

  expect([getCall(), selectWrapUp(store.getState())]).toEqual([null, null]);
});

test('an answer without the microphone permission ends the call', async () => {
  const { systemCalls, denyMicrophone, ringExtension, getCall } = await startSoftphone();
  denyMicrophone();
  await ringExtension();

  await systemCalls.answerCall(getCall().id);

  expect(await waitUntil(() => pbx.listCalls()[0].reason)).toBe('busy');
});

test.each([
  [{ type: 'muteChanged', isMuted: true }, { isMuted: true }],
  [{ type: 'holdChanged', isHeld: true }, { isHeld: true }],
  [{ type: 'ended', reason: 'hung-up' }, { status: 'ended' }],
])('the system call event %j reaches the PBX', async (event, expectedFields) => {
  const { connectCall, emitEvent } = await startSoftphone();

  emitEvent({ ...event, callId: await connectCall() });

  expect(pbx.listCalls()).toMatchObject([expectedFields]);
});

test('a new VoIP token is registered', async () => {
  const { emitEvent, pushGateway } = await startSoftphone();

  emitEvent({ type: 'voipTokenChanged' });

  expect(pushGateway.register).toHaveBeenCalledWith({ voipToken: 'voip-token' });
});

test('sign-out erases the SIP credentials', async () => {
  const { store, secureStorage, stopWatching } = await startSoftphone();
  await secureStorage.setItem('sipCredentials', '{}');

  store.dispatch(sessionEnded({ endReason: null }));
  stopWatching();

  expect(await secureStorage.getItem('sipCredentials')).toBeNull();
});
