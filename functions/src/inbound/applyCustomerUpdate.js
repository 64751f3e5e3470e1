import { commitWithRetry } from '../database/commitWithRetry.js';
import { findConversationByKeys, saveConversation } from './conversationLookup.js';
import { linkContact } from './linkContact.js';
import { recordCustomerNumber } from './numberChanges.js';

/** Records a known customer's new ids or preferences. */
export async function applyCustomerUpdate(context, { channelType, customer, conversationFields }) {
  await commitWithRetry(context.firestore, async (batch) => {
    const lookup = await findConversationByKeys(context, customer.externalIds);
    if (!lookup.conversation) {
      return;
    }
    const { contactId } = lookup.conversation;
    if (contactId) {
      await linkContact(context, batch, { channelType, customer, contactId });
    }
    const numberFields =
      conversationFields.recipientAddress &&
      recordCustomerNumber(context, batch, { lookup, customer, contactId, at: context.getNow() });
    saveConversation(batch, lookup, { ...conversationFields, ...numberFields });
  });
}
