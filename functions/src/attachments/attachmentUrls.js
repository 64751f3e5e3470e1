import { isSameSecret } from '../security/isSameSecret.js';

const SIGNATURE_LIFETIME_MS = 60 * 60 * 1000;

function computeSignature({ secretCipher, workspaceRef }, attachmentId, { expires, userId, sessionVersion }) {
  return secretCipher.hashSecret(
    JSON.stringify(['attachment', workspaceRef.id, attachmentId, expires, userId, sessionVersion]),
  );
}

/** This URL needs a member's ID token. */
export function getAttachmentUrl({ settings, workspaceRef }, attachmentId) {
  return `${settings.functionsUrl}/serveAttachments/${workspaceRef.id}/${attachmentId}`;
}

/** Anyone who has this URL can download the file for an hour. With `user`, only while that member's session can. */
export function createSignedAttachmentUrl(context, attachmentId, user) {
  const claims = {
    expires: String(context.getNow() + SIGNATURE_LIFETIME_MS),
    ...(user && { userId: user.id, sessionVersion: String(user.sessionVersion) }),
  };
  const query = new URLSearchParams({ ...claims, signature: computeSignature(context, attachmentId, claims) });
  return `${getAttachmentUrl(context, attachmentId)}?${query}`;
}

export function isValidAttachmentSignature(context, attachmentId, { signature, ...claims }) {
  return (
    isSameSecret(signature, computeSignature(context, attachmentId, claims)) &&
    Number(claims.expires) > context.getNow()
  );
}
