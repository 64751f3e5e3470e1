import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import * as operationCalls from '../../services/firebase/callOperation';
import { createAppStore } from '../createAppStore';
import { verifySession } from './sessionEndThunks';
import { sessionEnded, sessionStarted } from './sessionSlice';

const SIGNED_IN_RESPONSE = { state: 'signed-in' };
const requestSpy = jest.spyOn(operationCalls, 'callOperation').mockResolvedValue(SIGNED_IN_RESPONSE);

function createSignedInStore() {
  const store = createAppStore({ database: createFakeDatabase() });
  store.dispatch(sessionStarted({ userId: 'ada', workspaceId: 'shop', role: 'agent' }));
  return store;
}

/** Starts a verification, and returns the function that delivers its response. */
async function startPendingVerification(store) {
  let resolveRequest;
  requestSpy.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveRequest = resolve;
    }),
  );
  store.dispatch(verifySession());
  await waitForNextTask();
  return () => resolveRequest(SIGNED_IN_RESPONSE);
}

test('denials during a verification share one further request', async () => {
  const store = createSignedInStore();
  const deliverResponse = await startPendingVerification(store);

  const verifications = Array.from({ length: 3 }, () => store.dispatch(verifySession()));
  deliverResponse();
  await Promise.all(verifications);

  expect(requestSpy).toHaveBeenCalledTimes(2);
});

test('a denial sends no request once the session has ended', async () => {
  const store = createSignedInStore();
  const deliverResponse = await startPendingVerification(store);
  const verification = store.dispatch(verifySession());

  store.dispatch(sessionEnded({ endReason: 'session-revoked' }));
  deliverResponse();
  await verification;

  expect(requestSpy).toHaveBeenCalledTimes(1);
});
