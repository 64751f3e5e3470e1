import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create as createRenderer } from 'react-test-renderer';

import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage';
import { createAppStore } from '../store/createAppStore';
import { selectDraft } from '../store/drafts/draftsSlice';
import { sessionStarted } from '../store/session/sessionSlice';
import { useDraft } from './useDraft';

// The phone presets set these flags. This hook has no views, so it runs in Node.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

function DraftOwner({ onRender }) {
  onRender(useDraft('email', 'Our offer'));
  return null;
}

test('a send that fails after its screen has closed restores the draft', async () => {
  const store = createAppStore({ database: createFakeDatabase(), keyValueStorage: createFakeKeyValueStorage() });
  store.dispatch(sessionStarted({ userId: 'agent', workspaceId: 'shop', role: 'agent' }));
  const onRender = jest.fn();
  const renderer = await act(async () =>
    createRenderer(createElement(Provider, { store }, createElement(DraftOwner, { onRender }))),
  );
  const [{ submitDraft }] = onRender.mock.lastCall;
  let rejectSend;
  const pendingSend = new Promise((resolve, reject) => {
    rejectSend = reject;
  });
  const { submission } = await act(async () => ({ submission: submitDraft(() => pendingSend) }));

  await act(async () => renderer.unmount());
  rejectSend(new Error('Network request failed'));

  await expect(submission).rejects.toThrow('Network request failed');
  expect(selectDraft(store.getState(), 'email')).toBe('Our offer');
});
