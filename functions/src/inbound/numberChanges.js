import { addJob } from '../jobs/addJob.js';

// A notice can omit both numbers. Meta sends several notices of one change, and only the first has an unknown id.
function findFormerWaId({ conversation, missingKeyRefs }, { waId, formerWaId }) {
  const hasChanged = waId ? waId !== conversation?.waId : missingKeyRefs.length > 0;
  return formerWaId ?? (hasChanged ? conversation?.waId : null);
}

/** Returns the conversation fields that record a WhatsApp customer's number, and releases a number that they left. */
export function recordCustomerNumber(context, batch, { lookup, customer, contactId, at }) {
  const { waId = null, phones } = customer;
  const formerWaId = findFormerWaId(lookup, customer);
  if (!formerWaId) {
    return waId ? { waId } : {};
  }
  addJob(batch, context, 'customerNumberChanged', { channelId: context.channelId, contactId, formerWaId, phones });
  return { waId, numberChangedAt: at };
}

/** A delayed event from before a number change has ids that must not be linked again. */
export function isBeforeNumberChange(conversation, at) {
  return at < (conversation?.numberChangedAt ?? 0);
}
