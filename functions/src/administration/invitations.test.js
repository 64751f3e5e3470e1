import { randomUUID } from 'node:crypto';

import { createAccount, createMember, createTeam } from '../../../dev/seed/factories.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { findMember } from '../auth/sessions.js';
import { createSystemMailer } from '../gateways/createSystemMailer.js';
import { dispatchOperation } from '../operations/dispatchOperation.js';

const backend = setUpBackend();
const DEFAULT_FIELDS = { role: 'agent', teamIds: [], extension: '', language: 'en' };
const INVALID_INVITATION = { details: { reason: 'invalid-invitation' } };

function findLatestMail(email) {
  return backend.fakeSmtp.getMails().findLast(({ recipients }) => recipients.includes(email));
}

function readEmailedCode(email) {
  return findLatestMail(email).text.match(/invitation\/(\S+)/)[1];
}

async function inviteNewAddress(workspace, fields) {
  const email = `${randomUUID()}@example.org`;
  const { results } = await workspace.runOperationAs(workspace.admin, 'inviteUsers', {
    ...DEFAULT_FIELDS,
    emails: [email],
    ...fields,
  });
  return results[0];
}

function acceptCode(code, now = Date.now()) {
  const data = { operationName: 'acceptInvitation', input: { code, name: 'Ece Kaya', password: 'a long password' } };
  return dispatchOperation({ ...backend.services, getNow: () => now }, { data });
}

test('accepting gives the invited role, extension, language and teams', async () => {
  const workspace = await backend.createWorkspace();
  const team = await createTeam(workspace.workspaceRef, { name: 'Sales', members: [] });
  const { email } = await inviteNewAddress(workspace, {
    role: 'supervisor',
    extension: '207',
    language: 'tr',
    teamIds: [team.id],
  });

  await acceptCode(readEmailedCode(email).toLowerCase());

  const [userId] = (await workspace.readDocument(`teams/${team.id}`)).memberIds;
  expect(await workspace.readDocument(`users/${userId}`)).toMatchObject({
    email,
    name: 'Ece Kaya',
    role: 'supervisor',
    extension: '207',
    language: 'tr',
    mfaEnrolled: false,
  });
});

test("the email is in the invitee's language", async () => {
  const { email } = await inviteNewAddress(await backend.createWorkspace({ name: 'Kumsal' }), { language: 'tr' });

  expect(findLatestMail(email).subject).toBe('Dostika’da Kumsal ekibine katılın');
});

test('one of two concurrent acceptances succeeds', async () => {
  const { email } = await inviteNewAddress(await backend.createWorkspace());

  const results = await Promise.allSettled([acceptCode(readEmailedCode(email)), acceptCode(readEmailedCode(email))]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code expires after 7 days', async () => {
  const { email } = await inviteNewAddress(await backend.createWorkspace());

  await expect(acceptCode(readEmailedCode(email), Date.now() + 7 * 86400000)).rejects.toMatchObject(INVALID_INVITATION);
});

test.each(['revokeInvitation', 'resendInvitation'])('%s invalidates the earlier code', async (operationName) => {
  const workspace = await backend.createWorkspace();
  const { email } = await inviteNewAddress(workspace);
  const code = readEmailedCode(email);

  await workspace.runOperationAs(workspace.admin, operationName, { email });

  await expect(acceptCode(code)).rejects.toMatchObject(INVALID_INVITATION);
});

test("an account registered in advance with the invitee's address gains nothing", async () => {
  const { email } = await inviteNewAddress(await backend.createWorkspace());
  const earlierAccount = await createAccount(backend.services, { email });

  await acceptCode(readEmailedCode(email));

  expect(await findMember(backend.services.firestore, earlierAccount.id)).toBeNull();
  await expect(backend.services.auth.getUser(earlierAccount.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("a member's address is not invited", async () => {
  const { agent } = await backend.createWorkspace();

  expect(await inviteNewAddress(await backend.createWorkspace(), { emails: [agent.email] })).toMatchObject({
    outcome: 'has-account',
  });
});

test("a second workspace's invitation cannot replace the account that accepted the first", async () => {
  const { email } = await inviteNewAddress(await backend.createWorkspace());
  const firstCode = readEmailedCode(email);
  await inviteNewAddress(await backend.createWorkspace(), { emails: [email] });
  await acceptCode(firstCode);

  await expect(acceptCode(readEmailedCode(email))).rejects.toMatchObject({ details: { reason: 'email-in-use' } });
});

test('when the email fails, the listed code still works', async () => {
  const workspace = await backend.createWorkspace();
  jest.spyOn(backend.services.gateways.systemMailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  expect(await inviteNewAddress(workspace)).toMatchObject({ outcome: 'not-emailed' });

  const { invitations } = await workspace.runOperationAs(workspace.admin, 'listInvitations');

  await expect(acceptCode(invitations[0].code)).resolves.toEqual({});
});

test('the mailer refuses a server without TLS by default', async () => {
  const mailer = createSystemMailer({ smtpUrl: backend.fakeSmtp.url, from: 'team@example.org' });

  await expect(mailer.sendMail({ to: 'ece@example.org', subject: 'Code', text: 'Secret' })).rejects.toMatchObject({
    code: 'ETLS',
  });
});

test('an invitation reserves its extension', async () => {
  const workspace = await backend.createWorkspace();
  await inviteNewAddress(workspace, { extension: '207' });

  await expect(inviteNewAddress(workspace, { extension: '207' })).rejects.toMatchObject({
    details: { reason: 'extension-in-use' },
  });
});

describe.each([
  ['deactivateUser', {}],
  ['changeUserRole', { role: 'agent' }],
])('after %s', (operationName, input) => {
  async function inviteThenRemove(role) {
    const workspace = await backend.createWorkspace();
    const { id: userId } = await createMember(backend.services, workspace.workspaceRef, { role });
    const { email } = await inviteNewAddress(workspace);
    const earlierCode = readEmailedCode(email);
    await workspace.runOperationAs(workspace.admin, operationName, { userId, ...input });
    return { ...workspace, email, earlierCode };
  }

  test('a code that the former admin could read is refused', async () => {
    const { earlierCode } = await inviteThenRemove('admin');

    await expect(acceptCode(earlierCode)).rejects.toMatchObject(INVALID_INVITATION);
  });

  test('the invitee joins with a newly emailed code', async () => {
    const { email, runPendingJobs, listDocuments } = await inviteThenRemove('admin');
    await runPendingJobs();

    await acceptCode(readEmailedCode(email));

    expect(await listDocuments('users')).toContainEqual(expect.objectContaining({ email }));
  });

  test('a code stays valid when the user was no admin', async () => {
    const { email, earlierCode, listDocuments } = await inviteThenRemove('supervisor');

    await acceptCode(earlierCode);

    expect(await listDocuments('users')).toContainEqual(expect.objectContaining({ email }));
  });
});
