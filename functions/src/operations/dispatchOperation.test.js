import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { dispatchOperation } from './dispatchOperation.js';

const backend = setUpBackend();

test('refuses a request without a token', async () => {
  const request = dispatchOperation(backend.services, { data: { operationName: 'getSignInState' } });

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(['deleteEverything', 'constructor', undefined])('refuses the operation name %s', async (operationName) => {
  const { agent, runOperationAs } = await backend.createWorkspace();

  await expect(runOperationAs(agent, operationName)).rejects.toMatchObject({ details: { field: 'operationName' } });
});

test.each([
  ['a missing field', {}, 'conversationId'],
  ['a path as an id', { conversationId: 'a/messages/b' }, 'conversationId'],
  ['an unknown field', { conversationId: 'a', assigneeId: 'b' }, 'assigneeId'],
  ['an input that is no object', 'text', 'input'],
  ['an input over 2 MB', { conversationId: 'a'.repeat(2 * 1024 * 1024) }, 'input'],
])('names the field for %s', async (description, input, field) => {
  const { agent, runOperationAs } = await backend.createWorkspace();

  await expect(runOperationAs(agent, 'takeOverConversation', input)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(field),
    details: { field },
  });
});

test('refuses a revoked session', async () => {
  const { agent, workspaceRef, runOperationAs } = await backend.createWorkspace();
  await workspaceRef.collection('users').doc(agent.id).update({ sessionVersion: 2 });

  const request = runOperationAs(agent, 'takeOverConversation', { conversationId: 'any' });

  await expect(request).rejects.toMatchObject({ code: 'permission-denied', details: { reason: 'session-revoked' } });
});

test('does not find a conversation of another workspace', async () => {
  const conversation = await (await backend.createWorkspace()).createConversation();
  const { admin, runOperationAs } = await backend.createWorkspace();

  const request = runOperationAs(admin, 'takeOverConversation', { conversationId: conversation.id });

  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});
