import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContactRow from '../../../components/ContactRow';
import QueryList from '../../../components/QueryList';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useRecordSearch } from '../../../hooks/useRecordSearch';
import { SPACING } from '../../../theme/metrics';
import MergeReview from '../components/MergeReview';

function DuplicateList({ contact, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useRecordSearch('contacts', searchText);

  return (
    <>
      <SearchField
        label={t('pickers.searchContacts')}
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <SectionTitle title={t('contactMerge.chooseDuplicate', { name: contact.name || t('common.unnamedCustomer') })} />
      <QueryList
        key={search.terms.join()}
        query={{ ...search, documents: search.documents.filter(({ id }) => id !== contact.id) }}
        emptyState={{
          icon: 'search-outline',
          title: t('search.noResultsTitle'),
          message: t('search.noResultsMessage'),
        }}
        renderItem={({ item }) => <ContactRow contact={item} terms={search.terms} onPress={onSelect} />}
      />
    </>
  );
}

export default function ContactMergeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLiveDocument('contacts', route.params.contactId);
  const [duplicate, setDuplicate] = useState(null);

  if (!query.document) {
    return <RecordLoadScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('contactMerge.title')} onBack={duplicate ? () => setDuplicate(null) : navigation.goBack} />
      {duplicate ? (
        <MergeReview contact={query.document} duplicate={duplicate} />
      ) : (
        <DuplicateList contact={query.document} onSelect={setDuplicate} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg },
});
