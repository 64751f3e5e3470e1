import { invitationsSchema } from '@dostika/domain/administrationSchemas';
import { encodeFields } from '@dostika/domain/documentCodec';
import pMap from 'p-map';

import { generateAccessCode } from '../security/accessCodes.js';
import { createCodeFields, findAccount, getInvitationRef, sendInvitationEmail } from './invitations.js';
import { assertExtensionFree } from './userGuards.js';

const SEND_CONCURRENCY = 10;

async function inviteAddress(context, invitation) {
  const { firestore, workspaceRef, secretCipher, getNow } = context;
  if ((await findAccount(context, invitation.email))?.hasMembership) {
    return 'has-account';
  }
  const code = generateAccessCode();
  const invitationRef = getInvitationRef(workspaceRef, invitation.email);
  const fields = {
    ...invitation,
    workspaceId: workspaceRef.id,
    encryptedCode: secretCipher.encryptSecret(code),
    ...createCodeFields(code, getNow()),
  };

  await firestore.runTransaction(async (transaction) => {
    await assertExtensionFree(transaction, workspaceRef, { extension: invitation.extension, holderRef: invitationRef });
    transaction.set(invitationRef, encodeFields(fields));
  });
  return (await sendInvitationEmail(context, invitation, code)) ? 'sent' : 'not-emailed';
}

/** Returns each address with its outcome: `sent`, `not-emailed` or `has-account`. */
export const inviteUsers = {
  minimumRole: 'admin',
  inputSchema: invitationsSchema,

  async handleRequest({ emails, ...fields }, context) {
    const inviteEmail = async (email) => ({ email, outcome: await inviteAddress(context, { ...fields, email }) });
    return { results: await pMap(new Set(emails), inviteEmail, { concurrency: SEND_CONCURRENCY }) };
  },
};
