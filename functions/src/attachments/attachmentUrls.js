import { isSameSecret } from '../security/isSameSecret.js';

const SIGNATURE_LIFETIME_MS = 60 * 60 * 1000;

function computeSignature({ secretCipher, workspaceRef }, attachmentId, expires) {
  return secretCipher.hashSecret(JSON.stringify(['attachment', workspaceRef.id, attachmentId, expires]));
}

/** This URL needs a member's ID token. */
export function getAttachmentUrl({ settings, workspaceRef }, attachmentId) {
  return `${settings.functionsUrl}/serveAttachments/${workspaceRef.id}/${attachmentId}`;
}

/** Anyone who has this URL can download the file for an hour. */
export function createSignedAttachmentUrl(context, attachmentId) {
  const expires = String(context.getNow() + SIGNATURE_LIFETIME_MS);
  const query = new URLSearchParams({ expires, signature: computeSignature(context, attachmentId, expires) });
  return `${getAttachmentUrl(context, attachmentId)}?${query}`;
}

export function isValidAttachmentSignature(context, attachmentId, { expires, signature }) {
  return (
    isSameSecret(signature, computeSignature(context, attachmentId, expires)) && Number(expires) > context.getNow()
  );
}
