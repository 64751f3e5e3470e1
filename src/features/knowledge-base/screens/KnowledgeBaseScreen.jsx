import { groupByCategory } from '@dostika/domain/articles';
import { rankMatches } from '@dostika/domain/searchRanking';
import { MAX_QUERY_LENGTH, parseSearchQuery } from '@dostika/domain/searchText';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import ArticleRow from '../../../components/articles/ArticleRow';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import { useArticles } from '../../../hooks/useArticles';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import ArticleFilters from '../components/ArticleFilters';
import { useArticleFilters } from '../hooks/useArticleFilters';

function buildRows(articles, terms, language) {
  if (terms.length > 0) {
    return rankMatches('articles', articles, terms);
  }
  return groupByCategory(articles, language).flatMap((group) => [
    { id: `category/${group.category}`, heading: group.category },
    ...group.articles,
  ]);
}

function getRowType({ heading }) {
  return heading ? 'heading' : 'article';
}

export default function KnowledgeBaseScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const query = useArticles();
  const { articles, ...filters } = useArticleFilters(query.documents);
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const terms = useMemo(() => parseSearchQuery(deferredText), [deferredText]);
  const rows = useMemo(() => buildRows(articles, terms, i18n.language), [articles, terms, i18n.language]);
  const hasArticles = query.documents.length > 0;

  function openForm() {
    navigation.navigate('ArticleForm', { category: filters.category });
  }

  function renderRow({ item }) {
    return item.heading ? (
      <SectionTitle title={item.heading} />
    ) : (
      <ArticleRow article={item} terms={terms} onPress={() => navigation.navigate('Article', { articleId: item.id })} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('articles.title')} onBack={navigation.goBack} />
      {hasArticles && (
        <>
          <SearchField
            label={t('articles.search')}
            value={searchText}
            maxLength={MAX_QUERY_LENGTH}
            style={styles.search}
            onChangeText={setSearchText}
          />
          <ArticleFilters {...filters} />
        </>
      )}
      {hasArticles && rows.length === 0 ? (
        <EmptyState icon="search-outline" title={t('search.noResultsTitle')} message={t('search.noResultsMessage')} />
      ) : (
        <QueryList
          // A new search or filter starts at the top.
          key={[deferredText, filters.language, filters.category].join()}
          query={{ ...query, documents: rows }}
          emptyState={{
            icon: 'book-outline',
            title: t('articles.emptyTitle'),
            message: isAdmin ? t('articles.emptyAdminMessage') : t('articles.emptyMessage'),
            action: isAdmin && { label: t('articles.create'), onPress: openForm },
          }}
          getItemType={getRowType}
          renderItem={renderRow}
        />
      )}
      {isAdmin && hasArticles && (
        <FloatingButton icon="add" label={t('articles.new')} bottomInset={insets.bottom} onPress={openForm} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
