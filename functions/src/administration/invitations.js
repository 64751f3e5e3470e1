import { getDocument } from '../database/documents.js';
import { createLookupId, getMembershipRef } from '../database/references.js';
import { translateText } from '../i18n/translateText.js';
import { ACCESS_CODE_VALIDITY_MS, hashAccessCode } from '../security/accessCodes.js';
import { INVITATION_TEXTS } from './texts.js';

/** A workspace has one invitation per address, so inviting again replaces the earlier code. */
export function getInvitationRef(workspaceRef, email) {
  return workspaceRef.firestore.collection('invitations').doc(createLookupId(workspaceRef.id, email));
}

export function queryInvitations(workspaceRef) {
  return workspaceRef.firestore.collection('invitations').where('workspaceId', '==', workspaceRef.id);
}

export function createCodeFields(code, now) {
  return { codeHash: hashAccessCode(code), validUntilAt: now + ACCESS_CODE_VALIDITY_MS, leaseExpiresAt: null };
}

/** Returns `{ userId, hasMembership }` for the Firebase account with `email`, or null when there is none. */
export async function findAccount({ auth, firestore }, email) {
  const [account] = (await auth.getUsers([{ email }])).users;
  return account
    ? { userId: account.uid, hasMembership: (await getMembershipRef(firestore, account.uid).get()).exists }
    : null;
}

/** Returns whether the mail server accepted the email. The admin can still copy the code when it did not. */
export async function sendInvitationEmail({ gateways, logger, workspaceRef, user }, { email, language }, code) {
  if (!gateways.systemMailer) {
    return false;
  }
  const workspace = await getDocument(workspaceRef);
  const values = { workspace: workspace.name, inviter: user.name, code, link: `dostika://invitation/${code}` };
  try {
    await gateways.systemMailer.sendMail({
      to: email,
      subject: translateText(INVITATION_TEXTS, language, 'subject', values),
      text: translateText(INVITATION_TEXTS, language, 'body', values),
    });
    return true;
  } catch (error) {
    logger.warn(`An invitation email of workspace ${workspaceRef.id} failed with code ${error.code}`);
    return false;
  }
}
