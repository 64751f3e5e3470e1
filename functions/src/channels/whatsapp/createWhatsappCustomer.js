import { getWhatsappPhoneVariants } from '@dostika/domain/whatsappPhones';

/** A customer has a phone number (`waId`), a business-scoped `userId`, or both. */
export function createWhatsappCustomer({ waId, userId, name = null, previousIds = [] }) {
  if (!waId && !userId) {
    throw new TypeError('The event has neither wa_id nor user_id');
  }
  const phones = getWhatsappPhoneVariants(waId ?? '');
  return {
    externalIds: [...new Set([...previousIds, userId, waId].filter(Boolean))],
    waId,
    phones,
    name,
    // Without the plus sign, Meta may prepend the business's own country code.
    address: phones.length > 0 ? `+${waId}` : (userId ?? waId),
  };
}
