const STATUS_RANKS = { pending: 0, sent: 1, delivered: 2, read: 3 };

export function isAcceptedStatus(deliveryStatus) {
  return STATUS_RANKS[deliveryStatus] >= STATUS_RANKS.sent;
}

/** Statuses arrive late, twice and in any order. Returns whether `reportedStatus` replaces the message's status. */
export function shouldApplyDeliveryStatus({ deliveryStatus, failureReason }, reportedStatus) {
  if (deliveryStatus === 'failed') {
    // One of the recipient's devices can fail while another receives the message.
    return failureReason === 'outcome-unknown' || STATUS_RANKS[reportedStatus] >= STATUS_RANKS.delivered;
  }
  if (reportedStatus === 'failed') {
    return STATUS_RANKS[deliveryStatus] < STATUS_RANKS.delivered;
  }
  return STATUS_RANKS[reportedStatus] > STATUS_RANKS[deliveryStatus];
}
