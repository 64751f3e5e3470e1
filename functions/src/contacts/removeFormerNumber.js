import { getWhatsappPhoneVariants } from '@dostika/domain/whatsappPhones';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { getContactRef, getConversationKeyRef } from '../database/references.js';
import { saveContact } from './contactWrites.js';

/** Keeps the next owner of a number out of its former owner's conversation. `phones` are the current number's forms. */
export function removeFormerNumber(context, { channelId, contactId, formerWaId, phones }) {
  const { firestore, workspaceRef } = context;
  const formerPhones = getWhatsappPhoneVariants(formerWaId).filter((phone) => !phones.includes(phone));
  const isFormerHandle = (handle) => handle.channelId === channelId && handle.externalId === formerWaId;

  return commitWithRetry(firestore, async (batch) => {
    batch.delete(getConversationKeyRef(workspaceRef, channelId, formerWaId));
    const snapshot = contactId && (await getContactRef(workspaceRef, contactId).get());
    if (snapshot?.exists) {
      await saveContact(context, batch, snapshot, {
        handles: snapshot.get('handles').filter((handle) => !isFormerHandle(handle)),
        phones: snapshot.get('phones').filter((phone) => !formerPhones.includes(phone)),
      });
    }
  });
}
