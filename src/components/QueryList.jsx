import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import LoadState from './LoadState';
import StaleDataBanner from './StaleDataBanner';

// At the top, a new first row comes into view; further down, the visible rows stay still.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 10 };
// In viewport heights. With the default of 0.5, a tall phone loads the second page as soon as the list opens.
const END_REACHED_THRESHOLD = 0.2;

function getDocumentId(document) {
  return document.id;
}

/** A virtualized, paged list of a live query's `documents`, with its loading, offline, error and empty states. */
export default function QueryList({ query, emptyState, ...listProps }) {
  const { colors } = useTheme();
  if (query.documents.length === 0) {
    return <LoadState query={query} emptyState={emptyState} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      <FlashList
        data={query.documents}
        keyExtractor={getDocumentId}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListFooterComponent={
          <View style={styles.footer}>{query.isLoadingMore && <ActivityIndicator color={colors.primary} />}</View>
        }
        onEndReached={query.loadMore}
        onEndReachedThreshold={END_REACHED_THRESHOLD}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the last row clear of a floating button.
  footer: { height: 100, justifyContent: 'center' },
});
