import { randomInt, randomUUID } from 'node:crypto';

import { DEFAULT_CHANNEL_SETTINGS } from '@dostika/domain/channelSettings';

import { createMfaCredential, generateTotpSecret, hashRecoveryCode } from '../../functions/src/auth/mfaCredentials.js';
import { createMailSecret } from '../../functions/src/channels/email/mailSecrets.js';
import { encodeWithUpdatedAt } from '../../functions/src/database/documents.js';
import {
  getChannelAccountRef,
  getChannelRef,
  getChannelSecretRef,
  getMembershipRef,
  getMfaCredentialRef,
  getUserRef,
  getWorkspaceRef,
} from '../../functions/src/database/references.js';
import { createFakeMailAccount } from '../fakes/mail/fakeMailAccounts.js';
import { FAKE_ACCESS_TOKEN } from '../servers/meta/graphResponses.js';

// The seed, tests and benchmarks create their data with these.

const TEST_PASSWORD = 'dostika-demo';
export const TEST_RECOVERY_CODE = 'TESTS-23456';

function createNumericId() {
  return String(randomInt(10 ** 13, 10 ** 14));
}

export async function createWorkspace({ firestore }, { id = randomUUID(), ...fields } = {}) {
  const workspaceRef = getWorkspaceRef(firestore, id);
  await workspaceRef.create({
    name: 'Test workspace',
    defaultLanguage: 'en',
    defaultCountry: 'TR',
    timeZone: 'Europe/Istanbul',
    slaTargetMinutes: 15,
    ...fields,
  });
  return workspaceRef;
}

function buildAccount({ id = randomUUID(), email = `${id}@example.org` } = {}) {
  return { id, email, password: TEST_PASSWORD, totpSecret: null, role: null, workspaceId: null };
}

/** Creates a Firebase account that belongs to no workspace. */
export async function createAccount({ importAccounts }, accountFields) {
  const account = buildAccount(accountFields);
  await importAccounts([account]);
  return account;
}

function addMemberToBatch(batch, { firestore, secretCipher }, workspaceRef, memberFields) {
  const { id, email, totpSecret = generateTotpSecret(), ...fields } = memberFields;
  const account = buildAccount({ id, email });
  const user = {
    workspaceId: workspaceRef.id,
    name: 'Test Member',
    email: account.email,
    role: 'agent',
    extension: '',
    availability: 'available',
    language: 'en',
    mfaEnrolled: totpSecret !== null,
    status: 'active',
    sessionVersion: 1,
    ...fields,
  };

  batch.create(getMembershipRef(firestore, account.id), { workspaceId: workspaceRef.id });
  batch.create(getUserRef(workspaceRef, account.id), encodeWithUpdatedAt(user));
  if (totpSecret !== null) {
    batch.create(getMfaCredentialRef(workspaceRef, account.id), {
      ...createMfaCredential(secretCipher, totpSecret),
      recoveryCodeHashes: [hashRecoveryCode(secretCipher, TEST_RECOVERY_CODE)],
      hasSavedRecoveryCodes: true,
    });
  }
  return { ...account, ...user, totpSecret };
}

/** Creates a member for each item of `memberFieldsList`. With `totpSecret: null` the member has not enrolled. */
export async function createMembers(services, workspaceRef, memberFieldsList) {
  const batch = services.firestore.batch();
  const members = memberFieldsList.map((fields) => addMemberToBatch(batch, services, workspaceRef, fields));
  await Promise.all([services.importAccounts(members), batch.commit()]);
  return members;
}

export async function createMember(services, workspaceRef, memberFields) {
  const [member] = await createMembers(services, workspaceRef, [memberFields]);
  return member;
}

export async function createTeam(workspaceRef, { id = randomUUID(), name, members }) {
  const team = { name, memberIds: members.map((member) => member.id) };
  await workspaceRef.collection('teams').doc(id).create(team);
  return { ...team, id };
}

export async function createChannel({ firestore, secretCipher }, workspaceRef, { id = randomUUID(), ...fields } = {}) {
  const type = fields.type ?? 'whatsapp';
  const channel = {
    ...DEFAULT_CHANNEL_SETTINGS,
    type,
    externalAccountId: type === 'email' ? `${createNumericId()}@shop.example` : createNumericId(),
    businessAccountId: type === 'whatsapp' ? createNumericId() : null,
    displayName: 'Test channel',
    status: 'connected',
    errorReason: null,
    timeZone: 'Europe/Istanbul',
    voiceCalling: false,
    groupPermissions: 'all',
    ...fields,
  };

  const batch = firestore.batch();
  batch.create(getChannelRef(workspaceRef, id), encodeWithUpdatedAt(channel));
  batch.create(
    getChannelSecretRef(workspaceRef, id),
    type === 'email'
      ? createMailSecret(secretCipher, createFakeMailAccount(channel.externalAccountId))
      : { encryptedAccessToken: secretCipher.encryptSecret(FAKE_ACCESS_TOKEN) },
  );
  batch.create(getChannelAccountRef(firestore, type, channel.externalAccountId), {
    workspaceId: workspaceRef.id,
    channelId: id,
    businessAccountId: channel.businessAccountId,
  });
  await batch.commit();
  return { ...channel, id };
}
