import { RETRYABLE_FAILURE, UNKNOWN_OUTCOME } from './ProviderError.js';

// Meta reports throttling with HTTP 400, so only `code` classifies an error.
const RETRYABLE_CODES = [1, 2, 4, 17, 32, 613, 80001, 80006, 80007, 130429, 131000, 131016, 131056, 131057, 133004];

const CODES_BY_REJECTION_REASON = {
  'channel-unauthorized': [0, 10, 190, 131005],
  'reply-window-closed': [131047],
  'recipient-unreachable': [551, 130472, 131021, 131026, 131030, 131062],
  'recipient-opted-out': [131050],
  'marketing-limit-reached': [131049],
  'payment-required': [131042],
  'account-restricted': [368, 130497, 131031, 131045, 131048, 133010],
  'template-unavailable': [132000, 132001, 132005, 132007, 132012, 132015, 132016],
  'media-rejected': [131052, 131053],
};

// Messenger and Instagram report these under the general permission codes.
const SUBCODES_BY_REJECTION_REASON = {
  'reply-window-closed': [2018278, 2534022],
  'recipient-unreachable': [1545041, 2018001, 2018108, 2534014],
  'thread-controlled-elsewhere': [2018300],
  'account-restricted': [1893063, 2534041],
};

const SENT_DESPITE_ERROR_SUBCODE = 1357046;

function findReason(codesByReason, code) {
  return Object.keys(codesByReason).find((reason) => codesByReason[reason].includes(code));
}

function getRejectionReason(code, subcode) {
  const isPermissionCode = code >= 200 && code <= 299;
  return (
    findReason(SUBCODES_BY_REJECTION_REASON, subcode) ??
    findReason(CODES_BY_REJECTION_REASON, code) ??
    (isPermissionCode ? 'channel-unauthorized' : 'provider-rejected')
  );
}

/** Returns the `{ outcome, reason }` of a Graph API error object, from a response or a status webhook. */
export function classifyGraphError({ code, error_subcode: subcode, is_transient: isTransient }) {
  if (subcode === SENT_DESPITE_ERROR_SUBCODE) {
    return UNKNOWN_OUTCOME;
  }
  const reason = getRejectionReason(code, subcode);
  const isRetryable = RETRYABLE_CODES.includes(code) || (isTransient && reason === 'provider-rejected');
  return isRetryable ? RETRYABLE_FAILURE : { outcome: 'rejected', reason };
}
