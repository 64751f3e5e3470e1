import { OperationError } from '../../operations/OperationError.js';
import { isSameSecret } from '../../security/isSameSecret.js';

const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

function computeSignature({ secretCipher, workspaceRef, channelId }, payload) {
  return secretCipher.hashSecret(JSON.stringify(['visitor', workspaceRef.id, channelId, payload]));
}

/** `visitor` is `{ id, name, email }`. The token is valid for one channel, and is no Firebase credential. */
export function createVisitorToken(context, visitor) {
  const claims = { ...visitor, expiresAt: context.getNow() + TOKEN_LIFETIME_MS };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${payload}.${computeSignature(context, payload)}`;
}

export function authenticateVisitor(context, request) {
  const [, payload = '', signature] = /^Bearer ([\w-]+)\.([\w-]+)$/.exec(request.get('Authorization')) ?? [];
  const visitor =
    isSameSecret(signature, computeSignature(context, payload)) && JSON.parse(Buffer.from(payload, 'base64url'));
  if (!visitor || visitor.expiresAt <= context.getNow()) {
    throw new OperationError('not-signed-in', 'The visitor token is missing, invalid or expired');
  }
  return visitor;
}
