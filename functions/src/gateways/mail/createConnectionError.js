import { ProviderError, RETRYABLE_FAILURE } from '../ProviderError.js';

// Nodemailer replaces the code of a certificate error, so only its message identifies it.
const TLS_ERROR_PATTERN = /certificate|SSL|TLS/i;
// Node's message for a connection that drops during the handshake also names TLS.
const DROPPED_HANDSHAKE_PATTERN = /socket disconnected/i;
const PERMANENT_SMTP_CODE = 500;

function classifyConnectionError(error) {
  const isSmtpLoginRefused = error.code === 'EAUTH' && error.responseCode >= PERMANENT_SMTP_CODE;
  const isImapLoginRefused = error.authenticationFailed && !['UNAVAILABLE', 'LIMIT'].includes(error.serverResponseCode);
  if (isSmtpLoginRefused || isImapLoginRefused) {
    return { outcome: 'rejected', reason: 'channel-unauthorized' };
  }
  const isTemporary = error.responseCode < PERMANENT_SMTP_CODE || DROPPED_HANDSHAKE_PATTERN.test(error.message);
  return !isTemporary && TLS_ERROR_PATTERN.test(error.message)
    ? { outcome: 'rejected', reason: 'mail-tls-failed' }
    : RETRYABLE_FAILURE;
}

/** Converts an error from connecting or logging in, before any mail was transferred. */
export function createConnectionError(host, error) {
  return new ProviderError({
    ...classifyConnectionError(error),
    message: `The connection to ${host} failed with code ${error.code ?? error.serverResponseCode}`,
    cause: error,
  });
}
