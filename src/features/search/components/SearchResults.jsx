import { listPrefixTokens } from '@dostika/domain/searchText';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import InlineLoadState from '../../../components/InlineLoadState';
import LoadState from '../../../components/LoadState';
import SectionTitle from '../../../components/SectionTitle';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/metrics';
import { useWorkspaceSearch } from '../hooks/useWorkspaceSearch';
import SearchResultRow from './SearchResultRow';

// The server's results arrive above the cached ones, and anchoring would leave them out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

export default function SearchResults({ searchText }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const search = useWorkspaceSearch(searchText);
  const { rows, terms } = search;

  function renderRow({ item: { group, record } }) {
    return record ? (
      <SearchResultRow group={group} record={record} terms={terms} now={now} />
    ) : (
      <SectionTitle title={t(`search.groups.${group}`)} />
    );
  }

  if (rows.length === 0) {
    return listPrefixTokens(terms).length === 0 ? (
      <EmptyState icon="search-outline" title={t('search.introTitle')} message={t('search.introMessage')} />
    ) : (
      <LoadState
        query={search}
        emptyState={{
          icon: 'search-outline',
          title: t('search.noResultsTitle'),
          message: t('search.noResultsMessage'),
        }}
      />
    );
  }
  return (
    <FlashList
      key={terms.join()}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ group, record }) => (record ? group : 'heading')}
      renderItem={renderRow}
      ListFooterComponent={
        search.hasMore ? (
          <Button variant="text" label={t('search.showMore')} onPress={search.loadMore} />
        ) : (
          <InlineLoadState query={search} />
        )
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    />
  );
}
