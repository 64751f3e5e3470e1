import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import CompanyRow from '../../../components/CompanyRow';
import ContactRow from '../../../components/ContactRow';
import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import { useCallContact } from '../../../hooks/useCallContact';
import { useRecordSearch } from '../../../hooks/useRecordSearch';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';

/** The people or the companies of the Contacts tab, with the button that creates one. */
export default function DirectoryList({ collectionName, searchText }) {
  const { t } = useTranslation();
  const callContact = useCallContact();
  const navigation = useNavigation();
  const search = useRecordSearch(collectionName, searchText);
  const isSearching = search.terms.length > 0;
  const isContacts = collectionName === 'contacts';
  useRefreshOnReturn(isSearching ? search.retryLoad : null);

  const openContact = useCallback(({ id }) => navigation.navigate('Contact', { contactId: id }), [navigation]);
  const openCompany = useCallback(({ id }) => navigation.navigate('Company', { companyId: id }), [navigation]);
  const openForm = () => navigation.navigate(isContacts ? 'ContactForm' : 'CompanyForm');

  function renderRow({ item }) {
    return isContacts ? (
      <ContactRow contact={item} terms={search.terms} onCall={callContact} onPress={openContact} />
    ) : (
      <CompanyRow company={item} terms={search.terms} onPress={openCompany} />
    );
  }

  const emptyState = isSearching
    ? { icon: 'search-outline', title: t('search.noResultsTitle'), message: t('search.noResultsMessage') }
    : {
        icon: isContacts ? 'people-outline' : 'business-outline',
        title: t(`directory.${collectionName}.emptyTitle`),
        message: t(`directory.${collectionName}.emptyMessage`),
        action: { label: t(`directory.${collectionName}.create`), onPress: openForm },
      };
  return (
    <>
      <QueryList key={search.terms.join()} query={search} emptyState={emptyState} renderItem={renderRow} />
      <FloatingButton icon="add" label={isContacts ? t('contacts.new') : t('companies.new')} onPress={openForm} />
    </>
  );
}
