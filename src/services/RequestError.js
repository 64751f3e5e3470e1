const REASONS_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-email': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-disabled': 'deactivated',
  'auth/too-many-requests': 'too-many-requests',
  'auth/network-request-failed': 'unreachable',
  // The callable client reports a network failure as `internal`.
  'functions/internal': 'unreachable',
  'functions/unknown': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  'functions/unauthenticated': 'not-signed-in',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'permission-denied',
};

// The callable client omits the ID token when it cannot refresh it, so `not-signed-in` can be a network failure.
const RETRYABLE_REASONS = ['offline', 'unreachable', 'not-signed-in', 'session-revoked'];

/** A failed request. `reason` is translated as `errors.<reason>`, with `details` as its values. */
export class RequestError extends Error {
  constructor(reason, { details = {}, cause } = {}) {
    super(`Request failed with reason ${reason}`, { cause });
    this.name = 'RequestError';
    this.reason = reason;
    this.details = details;
    this.isRetryable = RETRYABLE_REASONS.includes(reason) || cause?.code === 'functions/unavailable';
  }
}

export function convertToRequestError(error) {
  if (error instanceof RequestError) {
    return error;
  }
  const reason = error.details?.reason ?? REASONS_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return new RequestError(reason, { details: error.details ?? {}, cause: error });
}

/** For `promise.catch`. */
export function throwRequestError(error) {
  throw convertToRequestError(error);
}
