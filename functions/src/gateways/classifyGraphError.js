import { RETRYABLE_FAILURE } from './ProviderError.js';

// Meta reports throttling with HTTP 400, so only `code` classifies an error.
const RETRYABLE_CODES = [1, 2, 4, 17, 32, 613, 80007, 130429, 131000, 131016, 131056, 131057, 133004];

const CODES_BY_REJECTION_REASON = {
  'channel-unauthorized': [0, 10, 190, 131005],
  'reply-window-closed': [131047],
  'recipient-unreachable': [130472, 131021, 131026, 131030, 131062],
  'recipient-opted-out': [131050],
  'marketing-limit-reached': [131049],
  'payment-required': [131042],
  'account-restricted': [368, 130497, 131031, 131045, 131048, 133010],
  'template-unavailable': [132000, 132001, 132005, 132007, 132012, 132015, 132016],
  'media-rejected': [131052, 131053],
};

function getRejectionReason(code) {
  const isPermissionCode = code >= 200 && code <= 299;
  if (isPermissionCode) {
    return 'channel-unauthorized';
  }
  const reasons = Object.keys(CODES_BY_REJECTION_REASON);
  return reasons.find((reason) => CODES_BY_REJECTION_REASON[reason].includes(code)) ?? 'provider-rejected';
}

/** Returns the `{ outcome, reason }` of a Graph API error object, from a response or a status webhook. */
export function classifyGraphError({ code }) {
  return RETRYABLE_CODES.includes(code) ? RETRYABLE_FAILURE : { outcome: 'rejected', reason: getRejectionReason(code) };
}
