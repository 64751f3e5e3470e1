import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';

import CallButton from '../../../components/CallButton';
import { useCallContact } from '../../../hooks/useCallContact';
import { useLiveDocument } from '../../../hooks/useLiveDocument';

/** Renders nothing for a group, or for a contact without a phone number. */
export default function ContactCallButton({ contactId }) {
  const callContact = useCallContact();
  const { document: contact } = useLiveDocument('contacts', contactId);

  return (
    contact?.phones.length > 0 && (
      <CallButton name={contact.phones.map(formatPhoneNumber).join(', ')} onPress={() => callContact(contact)} />
    )
  );
}
