import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchButton from '../../../components/SearchButton';
import SearchField from '../../../components/SearchField';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import DirectoryList from '../components/DirectoryList';
import DirectoryMenu from '../components/DirectoryMenu';

const COLLECTION_NAMES = ['contacts', 'companies'];

export default function ContactsScreen() {
  const { t } = useTranslation();
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const [collectionName, setCollectionName] = useState('contacts');
  const [searchText, setSearchText] = useState('');
  const options = COLLECTION_NAMES.map((value) => ({ value, label: t(`directory.${value}.tab`) }));

  return (
    <Screen>
      <ScreenHeader
        title={t('contacts.title')}
        actions={
          <>
            <SearchButton />
            {isAdmin && <DirectoryMenu />}
          </>
        }
      />
      <SegmentedControl options={options} value={collectionName} style={styles.control} onChange={setCollectionName} />
      <SearchField
        label={t(`directory.${collectionName}.search`)}
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.control}
        onChangeText={setSearchText}
      />
      <DirectoryList key={collectionName} collectionName={collectionName} searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
