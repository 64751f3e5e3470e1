import { generateTotpCode } from '../../../dev/seed/generateTotpCode.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { dispatchOperation } from '../operations/dispatchOperation.js';

const backend = setUpBackend();

function runWithPassword(member, operationName, input) {
  const token = { auth_time: Date.now() / 1000, firebase: { sign_in_provider: 'password' } };
  return dispatchOperation(backend.services, { auth: { uid: member.id, token }, data: { operationName, input } });
}

describe.each([
  ['changeUserRole', { role: 'agent' }],
  ['deactivateUser', {}],
])('%s', (operationName, fields) => {
  test('refuses the last active admin', async () => {
    const { admin, runOperationAs } = await backend.createWorkspace();

    const request = runOperationAs(admin, operationName, { userId: admin.id, ...fields });

    await expect(request).rejects.toMatchObject({ details: { reason: 'last-admin' } });
  });

  test('leaves one admin when two remove each other at the same moment', async () => {
    const { admin, supervisor, runOperationAs, listDocuments } = await backend.createWorkspace();
    await runOperationAs(admin, 'changeUserRole', { userId: supervisor.id, role: 'admin' });
    const secondAdmin = { ...supervisor, role: 'admin', sessionVersion: 2 };

    await Promise.allSettled([
      runOperationAs(admin, operationName, { userId: secondAdmin.id, ...fields }),
      runOperationAs(secondAdmin, operationName, { userId: admin.id, ...fields }),
    ]);

    expect(
      (await listDocuments('users')).filter(({ role, status }) => role === 'admin' && status === 'active'),
    ).toHaveLength(1);
  });
});

test('an extension is unique', async () => {
  const { admin, agent, otherAgent, runOperationAs } = await backend.createWorkspace();

  const request = runOperationAs(admin, 'updateUser', {
    userId: agent.id,
    name: 'Ada',
    extension: otherAgent.extension,
  });

  await expect(request).rejects.toMatchObject({ details: { reason: 'extension-in-use' } });
});

describe('deactivation', () => {
  test('reassigns the open conversations and leaves the closed one', async () => {
    const { admin, agent, otherAgent, createConversation, runOperationAs, runPendingJobs, listDocuments } =
      await backend.createWorkspace();
    const [closed] = await Promise.all([1, 2, 3, 4].map(() => createConversation({ assignee: agent })));
    await runOperationAs(agent, 'closeConversation', { conversationId: closed.id });

    await runOperationAs(admin, 'deactivateUser', { userId: agent.id, successorId: otherAgent.id });
    await runPendingJobs();

    const remainingConversations = (await listDocuments('conversations')).filter(
      ({ assigneeId }) => assigneeId !== otherAgent.id,
    );
    expect(remainingConversations).toMatchObject([{ id: closed.id, assigneeId: agent.id }]);
  });

  test('without a successor, puts an urgent ticket at the top of the list', async () => {
    const { admin, agent, runOperationAs, runPendingJobs, listDocuments } = await backend.createWorkspace();
    await runOperationAs(agent, 'createTicket', { subject: 'Refund', priority: 'urgent', assigneeId: agent.id });

    await runOperationAs(admin, 'deactivateUser', { userId: agent.id });
    await runPendingJobs();

    expect(await listDocuments('tickets')).toMatchObject([{ assigneeId: null, isUrgentUnassigned: true }]);
  });

  test('removes the devices and the SIP password', async () => {
    const { admin, agent, services, workspaceRef, runOperationAs, readDocument } = await backend.createWorkspace();
    const paths = [`users/${agent.id}/devices/phone`, `sipPasswords/${agent.id}`];
    await Promise.all(paths.map((path) => services.firestore.doc(`${workspaceRef.path}/${path}`).set({})));

    await runOperationAs(admin, 'deactivateUser', { userId: agent.id });

    expect(await Promise.all(paths.map(readDocument))).toEqual([null, null]);
  });

  test('is undone by reactivation, except for the earlier session', async () => {
    const { admin, agent, runOperationAs } = await backend.createWorkspace();
    await runOperationAs(admin, 'deactivateUser', { userId: agent.id });

    await runOperationAs(admin, 'reactivateUser', { userId: agent.id });

    expect(await runWithPassword(agent, 'getSignInState')).toEqual({ state: 'totp-required' });
    expect(await runOperationAs(agent, 'getSignInState')).toMatchObject({ state: 'session-revoked' });
  });
});

describe('after an MFA reset', () => {
  async function resetAgentMfa() {
    const { admin, agent, runOperationAs } = await backend.createWorkspace();
    const { code } = await runOperationAs(admin, 'resetUserMfa', { userId: agent.id });
    return { agent, code };
  }

  test('the previous authenticator is refused', async () => {
    const { agent } = await resetAgentMfa();

    const request = runWithPassword(agent, 'verifyTotpCode', { code: generateTotpCode(agent.totpSecret) });

    await expect(request).rejects.toMatchObject({ details: { reason: 'invalid-code' } });
  });

  test('the password alone reveals no secret, even once the code has been entered', async () => {
    const { agent, code } = await resetAgentMfa();
    await runWithPassword(agent, 'redeemMfaResetCode', { code });

    expect(await runWithPassword(agent, 'getSignInState')).toEqual({ state: 'reset-code-required' });
  });

  test('a wrong code is refused', async () => {
    const { agent } = await resetAgentMfa();

    await expect(runWithPassword(agent, 'redeemMfaResetCode', { code: 'WRONG' })).rejects.toMatchObject({
      details: { reason: 'invalid-reset-code' },
    });
  });

  test('enrolling uses the code up', async () => {
    const { agent, code } = await resetAgentMfa();
    const { enrolmentUri } = await runWithPassword(agent, 'redeemMfaResetCode', { code });
    await runWithPassword(agent, 'verifyTotpCode', {
      code: generateTotpCode(new URL(enrolmentUri).searchParams.get('secret')),
    });

    await expect(runWithPassword(agent, 'redeemMfaResetCode', { code })).rejects.toMatchObject({
      details: { reason: 'invalid-reset-code' },
    });
  });
});

test('a team beyond the limit of 200 is refused', async () => {
  const { admin, workspaceRef, runOperationAs } = await backend.createWorkspace();
  const batch = workspaceRef.firestore.batch();
  const team = { name: 'Sales', memberIds: [] };
  for (let teamIndex = 0; teamIndex < 200; teamIndex += 1) {
    batch.create(workspaceRef.collection('teams').doc(), team);
  }
  await batch.commit();

  await expect(runOperationAs(admin, 'saveTeam', { ...team, teamId: 'extra' })).rejects.toMatchObject({
    details: { reason: 'too-many-teams', limit: 200 },
  });
});
