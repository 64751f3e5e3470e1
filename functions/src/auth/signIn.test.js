import { createAccount, createMember, TEST_RECOVERY_CODE } from '../../../dev/seed/factories.js';
import { generateTotpCode } from '../../../dev/seed/generateTotpCode.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { dispatchOperation } from '../operations/dispatchOperation.js';

const backend = setUpBackend();
const MINUTE_MS = 60000;

function runWithPassword(account, operationName, input = {}, { now = Date.now(), signedInAt = now } = {}) {
  const token = { auth_time: Math.floor(signedInAt / 1000), firebase: { sign_in_provider: 'password' } };
  const services = { ...backend.services, getNow: () => now };
  return dispatchOperation(services, { auth: { uid: account.id, token }, data: { operationName, input } });
}

function submitValidCode(member, now = Date.now()) {
  return runWithPassword(member, 'verifyTotpCode', { code: generateTotpCode(member.totpSecret, now) }, { now });
}

async function submitWrongCodes(member, count, now = Date.now()) {
  const code = generateTotpCode(member.totpSecret, 0);
  const requests = Array.from({ length: count }, () => runWithPassword(member, 'verifyTotpCode', { code }, { now }));
  return (await Promise.allSettled(requests)).map((result) => result.reason.details.reason);
}

async function startEnrolment() {
  const workspace = await backend.createWorkspace();
  const member = await createMember(backend.services, workspace.workspaceRef, { totpSecret: null });
  const { enrolmentUri } = await runWithPassword(member, 'getSignInState');
  return {
    workspace,
    enrolmentUri,
    member: { ...member, totpSecret: new URL(enrolmentUri).searchParams.get('secret') },
  };
}

describe('getSignInState', () => {
  test('reports an account without a membership', async () => {
    const account = await createAccount(backend.services);

    expect(await runWithPassword(account, 'getSignInState')).toEqual({ state: 'no-workspace' });
  });

  test('returns the same enrolment secret on every call', async () => {
    const { member, enrolmentUri } = await startEnrolment();

    expect(await runWithPassword(member, 'getSignInState')).toEqual({ state: 'enrolment-required', enrolmentUri });
  });

  test('returns no secret after enrolment', async () => {
    const { member } = await startEnrolment();
    await submitValidCode(member);

    expect(await runWithPassword(member, 'getSignInState')).toEqual({ state: 'totp-required' });
  });

  test('returns no secret to a password sign-in older than 15 minutes', async () => {
    const { member } = await startEnrolment();

    const result = await runWithPassword(member, 'getSignInState', {}, { signedInAt: Date.now() - 16 * MINUTE_MS });

    expect(result).toEqual({ state: 'password-required' });
  });

  test('reports a session with an earlier sessionVersion as revoked', async () => {
    const { agent, runOperationAs } = await backend.createWorkspace();

    expect(await runOperationAs({ ...agent, sessionVersion: 0 }, 'getSignInState')).toEqual({
      state: 'session-revoked',
    });
  });
});

describe('verifyTotpCode', () => {
  test('returns a custom token with the workspace, role and session version', async () => {
    const { supervisor } = await backend.createWorkspace();

    const { customToken } = await submitValidCode(supervisor);

    const { claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
    expect(claims).toEqual({ workspaceId: supervisor.workspaceId, role: 'supervisor', sessionVersion: 1 });
  });

  test('stores no claims on the account', async () => {
    const { agent } = await backend.createWorkspace();

    await submitValidCode(agent);

    expect((await backend.services.auth.getUser(agent.id)).customClaims).toBeUndefined();
  });

  test('stores neither the secret nor the recovery codes in plain text', async () => {
    const { workspace, member } = await startEnrolment();

    const { recoveryCodes } = await submitValidCode(member);

    const storedText = JSON.stringify(await workspace.readDocument(`mfaCredentials/${member.id}`));
    expect([member.totpSecret, ...recoveryCodes].filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  test('accepts a valid code after a wrong one', async () => {
    const { agent } = await backend.createWorkspace();
    await submitWrongCodes(agent, 1);

    expect(await submitValidCode(agent)).toHaveProperty('customToken');
  });

  test('refuses a used code', async () => {
    const { agent } = await backend.createWorkspace();
    const now = Date.now();
    await submitValidCode(agent, now);

    await expect(submitValidCode(agent, now)).rejects.toMatchObject({ details: { reason: 'invalid-code' } });
  });

  test('checks only 5 of 12 concurrent wrong codes', async () => {
    const { agent } = await backend.createWorkspace();

    const reasons = await submitWrongCodes(agent, 12);

    expect(reasons.sort()).toEqual([...Array(5).fill('invalid-code'), ...Array(7).fill('too-many-attempts')]);
  });

  test('refuses a valid code during the lock', async () => {
    const { agent } = await backend.createWorkspace();
    const now = Date.now();
    await submitWrongCodes(agent, 5, now);

    await expect(submitValidCode(agent, now)).rejects.toMatchObject({
      details: { reason: 'too-many-attempts', minutes: 5 },
    });
  });

  test('accepts a valid code after the lock', async () => {
    const { agent } = await backend.createWorkspace();
    await submitWrongCodes(agent, 5);

    expect(await submitValidCode(agent, Date.now() + 6 * MINUTE_MS)).toHaveProperty('customToken');
  });

  test('doubles the second lock', async () => {
    const { agent } = await backend.createWorkspace();
    const afterFirstLock = Date.now() + 6 * MINUTE_MS;
    await submitWrongCodes(agent, 5);
    await submitWrongCodes(agent, 5, afterFirstLock);

    await expect(submitValidCode(agent, afterFirstLock)).rejects.toMatchObject({ details: { minutes: 10 } });
  });

  test('refuses a session that did not start with a password', async () => {
    const { agent, runOperationAs } = await backend.createWorkspace();

    const request = runOperationAs(agent, 'verifyTotpCode', { code: generateTotpCode(agent.totpSecret) });

    await expect(request).rejects.toMatchObject({ details: { reason: 'password-required' } });
  });

  test('refuses a deactivated user', async () => {
    const { workspaceRef } = await backend.createWorkspace();
    const member = await createMember(backend.services, workspaceRef, { status: 'deactivated' });

    await expect(submitValidCode(member)).rejects.toMatchObject({ details: { reason: 'deactivated' } });
  });
});

describe('recovery codes', () => {
  test('a code from enrolment signs in, typed in lower case with a space', async () => {
    const { member } = await startEnrolment();
    const { recoveryCodes } = await submitValidCode(member);
    const code = recoveryCodes[0].toLowerCase().replace('-', ' ');

    expect(await runWithPassword(member, 'verifyRecoveryCode', { code })).toHaveProperty('customToken');
  });

  test('a code is refused the second time', async () => {
    const { agent } = await backend.createWorkspace();
    await runWithPassword(agent, 'verifyRecoveryCode', { code: TEST_RECOVERY_CODE });

    const request = runWithPassword(agent, 'verifyRecoveryCode', { code: TEST_RECOVERY_CODE });

    await expect(request).rejects.toMatchObject({ details: { reason: 'invalid-code' } });
  });

  test('the next sign-in issues new codes when the user never confirmed them', async () => {
    const { member } = await startEnrolment();
    await submitValidCode(member);

    expect((await submitValidCode(member, Date.now() + MINUTE_MS)).recoveryCodes).toHaveLength(8);
  });

  test('the next sign-in keeps confirmed codes', async () => {
    const { workspace, member } = await startEnrolment();
    await submitValidCode(member);
    await workspace.runOperationAs(member, 'confirmRecoveryCodes');

    expect(await submitValidCode(member, Date.now() + MINUTE_MS)).not.toHaveProperty('recoveryCodes');
  });
});

test('a password-only session cannot run a workspace operation', async () => {
  const { agent } = await backend.createWorkspace();

  const request = runWithPassword(agent, 'takeOverConversation', { conversationId: 'any' });

  await expect(request).rejects.toMatchObject({ code: 'permission-denied', details: { reason: 'mfa-required' } });
});
