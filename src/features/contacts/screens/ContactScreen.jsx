import { useTranslation } from 'react-i18next';

import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { deleteContact } from '../../../store/contacts/contactThunks';
import { createTimelineQuery } from '../../../store/contacts/timelineEntries';
import ContactSummary from '../components/ContactSummary';
import RecordHeader from '../components/RecordHeader';
import Timeline from '../components/Timeline';

export default function ContactScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const query = useLiveDocument('contacts', contactId);
  const contact = query.document;
  // The timeline reads the store, so this shows a teammate's note while the screen is open.
  useLiveQuery(createTimelineQuery('note', contactId));

  if (!contact) {
    return <RecordLoadScreen query={query} />;
  }
  return (
    <Screen>
      <RecordHeader
        name={contact.name || t('common.unnamedCustomer')}
        deleteLabel={t('contacts.delete')}
        deleteMessage={t('contacts.deleteMessage')}
        createDeletion={() => deleteContact(contactId)}
        onMerge={() => navigation.navigate('ContactMerge', { contactId })}
        onEdit={() => navigation.navigate('ContactForm', { contactId })}
      />
      <Timeline key={contactId} contactId={contactId} header={<ContactSummary contact={contact} />} />
    </Screen>
  );
}
