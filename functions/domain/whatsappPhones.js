/**
 * Returns the E.164 forms under which a contact may hold the number `waId`, preferred form first.
 * Nothing is validated: WhatsApp uses forms that phone number metadata rejects.
 */
export function getWhatsappPhoneVariants(waId) {
  if (!/^\d{5,15}$/.test(waId)) {
    return [];
  }
  const phone = `+${waId}`;
  const isBrazilianMobileWithoutNine = /^55\d{2}[6-9]\d{7}$/.test(waId);
  if (isBrazilianMobileWithoutNine) {
    return [`+${waId.slice(0, 4)}9${waId.slice(4)}`, phone];
  }
  const isMexicanWithMobilePrefix = /^521\d{10}$/.test(waId);
  if (isMexicanWithMobilePrefix) {
    return [`+52${waId.slice(3)}`, phone];
  }
  const isArgentineMobile = /^549\d{10}$/.test(waId);
  return isArgentineMobile ? [phone, `+54${waId.slice(3)}`] : [phone];
}

/** The inverse of `getWhatsappPhoneVariants`: returns each `waId` that may stand for the E.164 number `phone`. */
export function listWhatsappIds(phone) {
  const digits = phone.slice(1);
  const candidates = [
    digits,
    digits.replace(/^(55\d{2})9/, '$1'),
    digits.replace(/^52/, '521'),
    digits.replace(/^54/, '549'),
  ];
  return [...new Set(candidates)].filter((waId) => getWhatsappPhoneVariants(waId).includes(phone));
}

/** Returns the business-scoped ids of a contact who has written to the channel without ever showing a number. */
export function listHiddenNumberIds({ handles }, channelId) {
  const externalIds = handles.filter((handle) => handle.channelId === channelId).map(({ externalId }) => externalId);
  return externalIds.some((externalId) => getWhatsappPhoneVariants(externalId).length > 0) ? [] : externalIds;
}
