import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import ContactForm from '../components/ContactForm';

/** Edits `contactId`, or creates a contact that starts with the given `name`, `phone` and `company`. */
export default function ContactFormScreen({ route }) {
  const { contactId, name, phone, company } = route.params ?? {};
  const query = useLiveDocument('contacts', contactId);

  if (contactId && !query.document) {
    return <RecordLoadScreen query={query} />;
  }
  const newContact = { name, phones: phone ? [phone] : [], companyId: company?.id, companyName: company?.name };
  return <ContactForm contact={query.document ?? newContact} />;
}
