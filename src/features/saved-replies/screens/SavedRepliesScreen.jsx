import { searchSavedReplies } from '@dostika/domain/savedReplies';
import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import SavedReplyRow from '../../../components/SavedReplyRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { SAVED_REPLIES_QUERY } from '../../../store/savedReplies/savedReplyQueries';
import { SPACING } from '../../../theme/metrics';

function replaceVariablesWithLabels(t, body) {
  return body.replace(/\{(\w+)\}/g, (match, name) => `[${t(`savedReplies.variables.${name}`)}]`);
}

export default function SavedRepliesScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLiveQuery(SAVED_REPLIES_QUERY);
  const [searchText, setSearchText] = useState('');
  const matches = searchSavedReplies(query.documents, searchText);
  const hasReplies = query.documents.length > 0;
  const openForm = (reply) => navigation.navigate('SavedReplyForm', { reply });

  return (
    <Screen>
      <ScreenHeader title={t('savedReplies.title')} onBack={navigation.goBack} />
      {hasReplies && (
        <SearchField
          label={t('savedReplies.search')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.search}
          onChangeText={setSearchText}
        />
      )}
      {hasReplies && matches.length === 0 ? (
        <EmptyState icon="search-outline" title={t('search.noResultsTitle')} message={t('search.noResultsMessage')} />
      ) : (
        <QueryList
          key={searchText}
          query={{ ...query, documents: matches }}
          emptyState={{
            icon: 'bookmark-outline',
            title: t('savedReplies.emptyTitle'),
            message: t('savedReplies.emptyMessage'),
            action: { label: t('savedReplies.new'), onPress: () => openForm(null) },
          }}
          renderItem={({ item }) => (
            <SavedReplyRow reply={item} previewText={replaceVariablesWithLabels(t, item.body)} onPress={openForm} />
          )}
        />
      )}
      {hasReplies && (
        <FloatingButton
          icon="add"
          label={t('savedReplies.new')}
          bottomInset={insets.bottom}
          onPress={() => openForm(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
