/**
 * A failed provider request. `outcome` says what is known about its effect:
 * - `retryable`: it had no effect, and the same request may succeed later.
 * - `rejected`: it had no effect, and the same request will fail again.
 * - `unknown`: it may have had its effect, so repeating it could send a duplicate.
 * `reason` is a stable code that the app translates.
 */
export class ProviderError extends Error {
  constructor({ outcome, reason, message, cause }) {
    super(message, { cause });
    this.name = 'ProviderError';
    this.outcome = outcome;
    this.reason = reason;
  }
}

export const RETRYABLE_FAILURE = { outcome: 'retryable', reason: 'provider-unavailable' };
export const UNKNOWN_OUTCOME = { outcome: 'unknown', reason: 'outcome-unknown' };
