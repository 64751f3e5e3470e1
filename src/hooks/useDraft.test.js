import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create as createRenderer } from 'react-test-renderer';

import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage';
import { createAppStore } from '../store/createAppStore';
import { draftChanged, selectDraft } from '../store/drafts/draftsSlice';
import { sessionStarted } from '../store/session/sessionSlice';
import { useDraft } from './useDraft';

// The phone presets set these flags. This hook has no views, so it runs in Node.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

function DraftOwner({ onRender }) {
  onRender(useDraft('email', 'Our offer'));
  return null;
}

function createSignedInStore() {
  const store = createAppStore({ database: createFakeDatabase(), keyValueStorage: createFakeKeyValueStorage() });
  store.dispatch(sessionStarted({ userId: 'agent', workspaceId: 'shop', role: 'agent' }));
  return store;
}

async function openScreen(store) {
  const onRender = jest.fn();
  const renderer = await act(async () =>
    createRenderer(createElement(Provider, { store }, createElement(DraftOwner, { onRender }))),
  );
  return { getDraft: () => onRender.mock.lastCall[0], closeScreen: () => act(async () => renderer.unmount()) };
}

async function submitThenCloseScreen() {
  const store = createSignedInStore();
  const { getDraft, closeScreen } = await openScreen(store);
  const { submitDraft } = getDraft();
  let sendControls;
  const pendingSend = new Promise((resolveSend, rejectSend) => {
    sendControls = { resolveSend, rejectSend };
  });
  const { submission } = await act(async () => ({ submission: submitDraft(() => pendingSend) }));
  await closeScreen();

  return { ...sendControls, submission, getStoredDraft: () => selectDraft(store.getState(), 'email') };
}

test('the stored draft stays while its send is pending', async () => {
  const { getStoredDraft } = await submitThenCloseScreen();

  expect(getStoredDraft()).toBe('Our offer');
});

test('a send that succeeds after its screen has closed removes the draft', async () => {
  const { submission, resolveSend, getStoredDraft } = await submitThenCloseScreen();

  resolveSend();
  await submission;

  expect(getStoredDraft()).toBe('');
});

test('a send that fails after its screen has closed keeps the draft', async () => {
  const { submission, rejectSend, getStoredDraft } = await submitThenCloseScreen();

  rejectSend(new Error('Network request failed'));

  await expect(submission).rejects.toThrow('Network request failed');
  expect(getStoredDraft()).toBe('Our offer');
});

describe('with one draft on two screens', () => {
  test('closing the first screen keeps what was typed on the second', async () => {
    const store = createSignedInStore();
    const firstScreen = await openScreen(store);
    const secondScreen = await openScreen(store);

    await act(async () => secondScreen.getDraft().setText('Our final offer'));
    await secondScreen.closeScreen();
    await firstScreen.closeScreen();

    expect(selectDraft(store.getState(), 'email')).toBe('Our final offer');
  });

  test('text that the second screen sent leaves the first', async () => {
    const store = createSignedInStore();
    store.dispatch(draftChanged({ id: 'email', text: 'Our offer' }));
    const firstScreen = await openScreen(store);
    const secondScreen = await openScreen(store);

    await act(() => secondScreen.getDraft().submitDraft(jest.fn()));
    await secondScreen.closeScreen();
    await firstScreen.closeScreen();

    expect(firstScreen.getDraft().text).toBe('');
  });
});
