import { commitWithRetry } from '../database/commitWithRetry.js';
import { findConversationByKeys, saveConversation } from './conversationLookup.js';
import { linkContact } from './linkContact.js';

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
    saveConversation(batch, lookup, conversationFields);
  });
}
