import { MAX_ADDRESS_COUNT, MAX_TAG_COUNT } from './contacts.js';

function combineLists(first, second) {
  return [...new Set([...first, ...second])];
}

// A customer whose name is unknown is named by their address.
function hasRealName({ name, phones, emails }) {
  return name !== '' && !phones.includes(name) && !emails.includes(name);
}

/** Returns every address and tag of two contacts, with the name and company of `primary` unless it lacks them. */
export function mergeContactFields(primary, secondary) {
  const { companyId, companyName } = primary.companyName ? primary : secondary;
  return {
    name: [primary, secondary].find(hasRealName)?.name ?? (primary.name || secondary.name),
    companyId,
    companyName,
    phones: combineLists(primary.phones, secondary.phones),
    emails: combineLists(primary.emails, secondary.emails),
    tags: combineLists(primary.tags, secondary.tags),
  };
}

export function isWithinContactLimits({ phones, emails, tags }) {
  return phones.length <= MAX_ADDRESS_COUNT && emails.length <= MAX_ADDRESS_COUNT && tags.length <= MAX_TAG_COUNT;
}

/**
 * Returns the contact that an imported one duplicates: by its `contactId` when it has one, or else by email, then by
 * phone. Colleagues share a phone, so a phone does not match two contacts that have different emails.
 */
export function findDuplicate({ contactId, phones, emails }, { contactsById, contactsByAddress }) {
  if (contactId) {
    return contactsById.get(contactId);
  }
  const listHolders = (addresses) => addresses.map((address) => contactsByAddress.get(address)).filter(Boolean);
  return (
    listHolders(emails)[0] ?? listHolders(phones).find((holder) => emails.length === 0 || holder.emails.length === 0)
  );
}

/** Makes `contact` findable by `findDuplicate`. A shared address stays with its first holder. */
export function indexAddresses(contact, contactsByAddress) {
  for (const address of [...contact.phones, ...contact.emails]) {
    if (!contactsByAddress.has(address)) {
      contactsByAddress.set(address, contact);
    }
  }
}
