import { decodeSnapshot, getDocument } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { generateAccessCode, hashAccessCode } from '../security/accessCodes.js';
import { getInvitationRef, queryInvitations, sendInvitationEmail } from './invitations.js';

/**
 * An admin can read every open invitation's code, and could join with one after losing the role. When `user` is an
 * admin, this replaces those codes. It reads and then writes in `transaction`.
 */
export async function replaceCodesKnownTo(transaction, context, user) {
  if (user.role !== 'admin') {
    return;
  }
  const { workspaceRef, secretCipher, getNow } = context;
  const { docs } = await transaction.get(queryInvitations(workspaceRef));
  const openInvitations = docs.map(decodeSnapshot).filter(({ validUntilAt }) => validUntilAt > getNow());

  for (const { email } of openInvitations) {
    const code = generateAccessCode();
    transaction.update(getInvitationRef(workspaceRef, email), {
      codeHash: hashAccessCode(code),
      encryptedCode: secretCipher.encryptSecret(code),
    });
    addJob(transaction, context, 'invitationCodeReplaced', { email, senderName: context.user.name });
  }
}

export async function emailReplacedCode(context, { email, senderName }) {
  const invitation = await getDocument(getInvitationRef(context.workspaceRef, email));
  if (invitation?.encryptedCode) {
    const code = context.secretCipher.decryptSecret(invitation.encryptedCode);
    await sendInvitationEmail({ ...context, user: { name: senderName } }, invitation, code);
  }
}
