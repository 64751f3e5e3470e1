import { normalizePhoneNumber } from '@dostika/domain/phoneNumbers';

/** Returns the action that opens or creates the other party's contact. An extension or a withheld number has none. */
export function getContactAction(t, { contactId, number }) {
  if (contactId) {
    return { icon: 'person-outline', label: t('calls.openContact'), routeName: 'Contact', params: { contactId } };
  }
  if (!normalizePhoneNumber(number)) {
    return null;
  }
  return {
    icon: 'person-add-outline',
    label: t('calls.addContact'),
    routeName: 'ContactForm',
    params: { phone: number },
  };
}
