import { HttpsError } from 'firebase-functions/https';

const CODES_BY_REASON = {
  'not-signed-in': 'unauthenticated',
  'password-required': 'unauthenticated',
  'mfa-required': 'permission-denied',
  'session-revoked': 'permission-denied',
  'no-workspace': 'permission-denied',
  deactivated: 'permission-denied',
  'insufficient-role': 'permission-denied',
  'not-assignee': 'permission-denied',
  'not-found': 'not-found',
  'text-too-long': 'invalid-argument',
  'too-many-attempts': 'resource-exhausted',
  'provider-unavailable': 'unavailable',
  'send-in-progress': 'unavailable',
};

function getErrorCode(reason) {
  return CODES_BY_REASON[reason] ?? (reason.startsWith('invalid-') ? 'invalid-argument' : 'failed-precondition');
}

/** `reason` is a stable code that the app translates. The outbox retries only the `unavailable` reasons. */
export class OperationError extends HttpsError {
  constructor(reason, message, details = {}) {
    super(getErrorCode(reason), message, { ...details, reason });
  }
}
