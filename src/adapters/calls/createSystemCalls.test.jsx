import * as Telecom from 'expo-callkit-telecom';

import { createSystemCalls } from './createSystemCalls';

const INCOMING_CALL = { eventId: 'c1', serverCallId: 'c1', hasVideo: false, caller: { id: '1002' } };
const SESSION = { id: 'session-1', incomingCallEvent: INCOMING_CALL };

beforeEach(() => jest.clearAllMocks());

function emitNativeEvent(addListener, event) {
  return addListener.mock.lastCall[0](event);
}

async function answerBeforeLaunch() {
  Telecom.getActiveCallSession.mockResolvedValueOnce(SESSION);
  const systemCalls = createSystemCalls();
  await emitNativeEvent(Telecom.addCallAnsweredListener, { id: SESSION.id, requestId: 'request-1' });
  return systemCalls;
}

test('an answer that precedes the first subscriber is delivered once, after its ring', async () => {
  const systemCalls = await answerBeforeLaunch();
  const events = [];

  const unsubscribe = systemCalls.subscribeToEvents((event) => events.push(event));
  unsubscribe();
  systemCalls.subscribeToEvents((event) => events.push(event));

  expect(events).toEqual([
    { type: 'ringing', incomingCall: INCOMING_CALL },
    { type: 'answered', callId: 'c1' },
  ]);
});

test('a connected call fulfils the answer request', async () => {
  const systemCalls = await answerBeforeLaunch();

  await systemCalls.reportConnected('c1');

  expect(Telecom.fulfillIncomingCallConnected).toHaveBeenCalledWith('request-1');
});

test('the audio session is configured for a voice call before the answer is fulfilled', async () => {
  const systemCalls = await answerBeforeLaunch();
  const nativeCalls = [];
  Telecom.prepareAudioSessionForCall.mockImplementationOnce((hasVideo) => nativeCalls.push({ hasVideo }));
  Telecom.fulfillIncomingCallConnected.mockImplementationOnce((requestId) => nativeCalls.push({ requestId }));

  await systemCalls.reportConnected('c1');

  expect(nativeCalls).toEqual([{ hasVideo: false }, { requestId: 'request-1' }]);
});

test('a call that ends before it connects fails the answer request', async () => {
  const systemCalls = await answerBeforeLaunch();

  await systemCalls.reportEnded('c1', 'cancelled');

  expect(Telecom.failIncomingCallConnected).toHaveBeenCalledWith(SESSION.id, 'request-1');
});

test('a call that a push reported is not reported again', async () => {
  const systemCalls = await answerBeforeLaunch();

  await systemCalls.reportIncomingCall(INCOMING_CALL);

  expect(Telecom.reportIncomingCall).not.toHaveBeenCalled();
});

test('a second session of one call is ended', async () => {
  await answerBeforeLaunch();

  emitNativeEvent(Telecom.addCallSessionAddedListener, { session: { ...SESSION, id: 'session-2' } });

  expect(Telecom.reportCallEnded.mock.calls).toEqual([['session-2', 'answeredElsewhere']]);
});

test('reporting rejects when the system refuses to ring', async () => {
  Telecom.reportIncomingCall.mockRejectedValueOnce(new Error('Filtered by Do Not Disturb'));

  await expect(createSystemCalls().reportIncomingCall(INCOMING_CALL)).rejects.toThrow('Do Not Disturb');
});

test('a hang-up on the system call screen names the outgoing call', async () => {
  Telecom.startOutgoingCall.mockResolvedValueOnce('session-3');
  const systemCalls = createSystemCalls();
  const listener = jest.fn();
  systemCalls.subscribeToEvents(listener);
  await systemCalls.startOutgoingCall('c3', { id: '1002' });

  await emitNativeEvent(Telecom.addCallEndedListener, { id: 'session-3' });

  expect(listener.mock.calls).toEqual([[{ type: 'ended', callId: 'c3', reason: 'hung-up' }]]);
});
