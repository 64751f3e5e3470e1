import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const CONNECTION = { webSocketUrl: 'wss://pbx.shop.example/ws', domain: 'pbx.shop.example' };
const ICE_SETTINGS = {
  iceUrls: 'stun:ice.shop.example\nturn:ice.shop.example:3478',
  turnUsername: 'shop',
  turnPassword: 'turn-secret',
};

async function createConfiguredWorkspace() {
  const workspace = await backend.createWorkspace();
  const { admin, agent, runOperationAs } = workspace;
  await runOperationAs(admin, 'savePhoneSystem', { ...CONNECTION, ...ICE_SETTINGS });
  await runOperationAs(admin, 'saveSipAccount', { userId: agent.id, extension: '2001', password: 'sip-secret' });
  return workspace;
}

function getErrorReason(request) {
  return request.catch(({ details }) => details.reason);
}

test('a user fetches their own credentials', async () => {
  const { agent, runOperationAs } = await createConfiguredWorkspace();

  expect(await runOperationAs(agent, 'getSipCredentials')).toEqual({
    ...CONNECTION,
    extension: '2001',
    password: 'sip-secret',
    iceServers: [
      { urls: 'stun:ice.shop.example' },
      { urls: 'turn:ice.shop.example:3478', username: 'shop', credential: 'turn-secret' },
    ],
  });
});

test("an admin cannot fetch another user's credentials", async () => {
  const { admin, agent, runOperationAs } = await createConfiguredWorkspace();

  expect(await getErrorReason(runOperationAs(admin, 'getSipCredentials', { userId: agent.id }))).toBe('invalid-input');
});

test('no password is stored or returned to an admin as plain text', async () => {
  const { admin, workspaceRef, runOperationAs, listDocuments } = await createConfiguredWorkspace();

  const visibleValues = [
    (await workspaceRef.get()).data(),
    await listDocuments('sipPasswords'),
    await listDocuments('pbxSecrets'),
    await runOperationAs(admin, 'getPhoneSystem'),
  ];

  expect(JSON.stringify(visibleValues)).not.toMatch(/sip-secret|turn-secret/);
});

test('a workspace without a PBX has no credentials', async () => {
  const { agent, runOperationAs } = await backend.createWorkspace();

  expect(await getErrorReason(runOperationAs(agent, 'getSipCredentials'))).toBe('no-pbx');
});

test('a user whose password was removed has no credentials', async () => {
  const { admin, agent, runOperationAs } = await createConfiguredWorkspace();

  await runOperationAs(admin, 'removeSipPassword', { userId: agent.id });

  expect(await getErrorReason(runOperationAs(agent, 'getSipCredentials'))).toBe('no-extension');
});

test('two users cannot share an extension', async () => {
  const { admin, runOperationAs } = await createConfiguredWorkspace();

  const request = runOperationAs(admin, 'saveSipAccount', { userId: admin.id, extension: '2001', password: 'other' });

  expect(await getErrorReason(request)).toBe('extension-in-use');
});

test('an empty TURN password keeps the stored one', async () => {
  const { admin, agent, runOperationAs } = await createConfiguredWorkspace();

  await runOperationAs(admin, 'savePhoneSystem', { ...CONNECTION, ...ICE_SETTINGS, turnPassword: '' });

  expect((await runOperationAs(agent, 'getSipCredentials')).iceServers[1].credential).toBe('turn-secret');
});

test.each([
  [{ webSocketUrl: 'ws://pbx.shop.example' }, 'invalid-input'],
  [{ domain: 'pbx.shop.example\r\nX-Header: 1' }, 'invalid-input'],
  [{ iceUrls: 'https://ice.shop.example' }, 'invalid-input'],
  [{ iceUrls: 'turn:ice.shop.example' }, 'invalid-turn-login'],
])('rejects the setting %j', async (fields, expectedReason) => {
  const { admin, runOperationAs } = await backend.createWorkspace();

  expect(await getErrorReason(runOperationAs(admin, 'savePhoneSystem', { ...CONNECTION, ...fields }))).toBe(
    expectedReason,
  );
});
