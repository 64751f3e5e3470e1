import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContactRow from '../../../components/ContactRow';
import FieldCard from '../../../components/FieldCard';
import ListHint from '../../../components/ListHint';
import NavigationRow from '../../../components/NavigationRow';
import RecordProfile from '../../../components/RecordProfile';
import UserText from '../../../components/UserText';
import { useCallContact } from '../../../hooks/useCallContact';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { createCompanyContactsQuery } from '../../../store/contacts/contactQueries';
import { SPACING } from '../../../theme/metrics';

const PREVIEW_COUNT = 3;

export default function CompanySummary({ company: { id, name, domain, notes } }) {
  const { t } = useTranslation();
  const callContact = useCallContact();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {
    documents: contacts,
    status,
    hasMore,
  } = useLiveQuery({ ...createCompanyContactsQuery(id), limit: PREVIEW_COUNT + 1 });
  const routeParams = { company: { id, name } };

  const quickActions = [
    {
      label: t('companies.addContact'),
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('ContactForm', routeParams),
    },
    domain && { label: t('companies.domain'), icon: 'globe-outline', onPress: () => openUrl(`https://${domain}`) },
  ];
  return (
    <>
      <RecordProfile id={id} name={name} icon="business" quickActions={quickActions}>
        {domain && (
          <UserText size="message" color="textSecondary">
            {domain}
          </UserText>
        )}
      </RecordProfile>
      {notes !== '' && (
        <FieldCard>
          <UserText isParagraph selectable size="message" style={styles.notes}>
            {notes}
          </UserText>
        </FieldCard>
      )}
      {contacts.length === 0 && status === 'ready' && <ListHint text={t('companies.noContacts')} />}
      {contacts.length > 0 && (
        <FieldCard>
          {contacts.slice(0, PREVIEW_COUNT).map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              isCompanyVisible={false}
              onCall={callContact}
              onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
            />
          ))}
          {hasMore && (
            <NavigationRow
              title={t('companies.allContacts')}
              onPress={() => navigation.navigate('CompanyContacts', routeParams)}
            />
          )}
        </FieldCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
