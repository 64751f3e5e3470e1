const STATUSES_BY_PROVIDER_STATUS = new Map([
  ['APPROVED', 'approved'],
  ['REINSTATED', 'approved'],
  ['PENDING', 'pending'],
  ['IN_APPEAL', 'pending'],
  ['REJECTED', 'rejected'],
  ['PAUSED', 'paused'],
]);

export const DELETED_PROVIDER_STATUSES = ['PENDING_DELETION', 'DELETED'];

/** Any other status of Meta's, such as `ARCHIVED`, can be neither sent nor edited, and reads as `disabled`. */
export function parseTemplateStatus(providerStatus, reason) {
  const status = STATUSES_BY_PROVIDER_STATUS.get(providerStatus) ?? 'disabled';
  const hasReason = status === 'rejected' && reason && reason !== 'NONE';
  return { status, providerStatus, rejectReason: hasReason ? reason : null };
}
