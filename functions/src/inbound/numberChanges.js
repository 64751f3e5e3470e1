import { addJob } from '../jobs/addJob.js';

const REPEATED_NOTICE_MS = 24 * 60 * 60 * 1000;

// Meta sends several notices of one change, in any order. One can have a new business-scoped id and no number.
function findFormerWaId({ conversation, missingKeyRefs }, { waId, formerWaId }, at) {
  const isRepeatedNotice = at < (conversation?.numberChangedAt ?? 0) + REPEATED_NOTICE_MS;
  const hasChanged = waId ? waId !== conversation?.waId : missingKeyRefs.length > 0 && !isRepeatedNotice;
  return formerWaId ?? (hasChanged ? conversation?.waId : null);
}

/** Returns the conversation fields that record a WhatsApp customer's number, and releases a number that they left. */
export function recordCustomerNumber(context, batch, { lookup, customer, contactId, at }) {
  const { waId = null, phones } = customer;
  const formerWaId = findFormerWaId(lookup, customer, at);
  if (!formerWaId) {
    return waId ? { waId } : {};
  }
  addJob(batch, context, 'customerNumberChanged', { channelId: context.channelId, contactId, formerWaId, phones });
  return { waId, numberChangedAt: at };
}

/** A delayed event from before a number change has ids that must not be linked again, unless it has the new number. */
export function isBeforeNumberChange(conversation, { at, customer }) {
  const hasMissingNumber = Boolean(customer?.formerWaId) && !conversation?.waId;
  return at < (conversation?.numberChangedAt ?? 0) && !hasMissingNumber;
}
