import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ContactRow from '../../../components/ContactRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useCallContact } from '../../../hooks/useCallContact';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createCompanyContactsQuery } from '../../../store/contacts/contactQueries';

export default function CompanyContactsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const callContact = useCallContact();
  const { company } = route.params;
  const query = useLiveQuery(createCompanyContactsQuery(company.id));
  const openContact = useCallback(({ id }) => navigation.navigate('Contact', { contactId: id }), [navigation]);

  return (
    <Screen>
      <ScreenHeader title={company.name} onBack={navigation.goBack} />
      <QueryList
        query={query}
        emptyState={{
          icon: 'people-outline',
          title: t('directory.contacts.emptyTitle'),
          message: t('companies.noContacts'),
        }}
        renderItem={({ item }) => (
          <ContactRow contact={item} isCompanyVisible={false} onCall={callContact} onPress={openContact} />
        )}
      />
    </Screen>
  );
}
