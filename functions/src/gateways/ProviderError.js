/**
 * A failed provider request. `outcome` says what is known about its effect:
 * - `retryable`: it had no effect, and the same request may succeed later.
 * - `rejected`: it had no effect, and the same request will fail again.
 * - `unknown`: it may have had its effect, so repeating it could send a duplicate.
 * `reason` is a stable code that the app translates. `explanation` is the provider's own text for a person, or null.
 */
export class ProviderError extends Error {
  constructor({ outcome, reason, message, explanation = null, cause }) {
    super(message, { cause });
    this.name = 'ProviderError';
    this.outcome = outcome;
    this.reason = reason;
    this.explanation = explanation;
  }
}

export const RETRYABLE_FAILURE = { outcome: 'retryable', reason: 'provider-unavailable' };
export const UNKNOWN_OUTCOME = { outcome: 'unknown', reason: 'outcome-unknown' };
