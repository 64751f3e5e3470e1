import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import SearchResults from '../components/SearchResults';

export default function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack}>
        <SearchField
          autoFocus
          label={t('search.field')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.field}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <KeyboardAvoidingArea>
        <SearchResults searchText={searchText} />
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginEnd: 6 },
});
