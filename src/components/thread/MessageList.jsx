import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import IconButton from '../IconButton';
import LoadState from '../LoadState';
import StaleDataBanner from '../StaleDataBanner';
import ThreadNotice from './ThreadNotice';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const NEAR_END_DISTANCE = 200;

function getRowKey({ message }) {
  return message.id;
}

function getRowType({ message }) {
  return `${message.direction}/${message.type}`;
}

/** `thread` is the result of useThread. `renderMessage(row)` returns a memoized element. */
export default function MessageList({ thread, now, renderMessage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const listRef = useRef(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const newestMessage = thread.rows.at(-1)?.message;
  const newestUnsentId = newestMessage?.isInOutbox ? newestMessage.id : null;

  useEffect(() => {
    if (newestUnsentId) {
      listRef.current.scrollToEnd({ animated: true });
    }
  }, [newestUnsentId]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsNearEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END_DISTANCE);
  }

  // The keyboard and a growing composer shrink the list from below.
  function handleLayout() {
    if (isNearEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function renderRow({ item: row }) {
    return (
      <View style={[styles.row, row.isFirstInGroup && styles.firstRowInGroup]}>
        {row.isFirstOfDay && <ThreadNotice text={formatDay(row.message.at, now)} style={styles.day} />}
        {renderMessage(row)}
      </View>
    );
  }

  if (!newestMessage) {
    return (
      <LoadState
        query={thread}
        emptyState={{ icon: 'chatbubble-outline', title: t('thread.emptyTitle'), message: t('thread.emptyMessage') }}
      />
    );
  }
  return (
    <View style={styles.list} onLayout={handleLayout}>
      <StaleDataBanner query={thread} />
      <FlashList
        ref={listRef}
        aria-label={t('thread.messages')}
        data={thread.rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
        onStartReached={thread.loadMore}
      />
      {!isNearEnd && (
        <View style={[styles.scrollButton, { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` }]}>
          <IconButton
            icon="chevron-down"
            color="textSecondary"
            label={t('thread.scrollToNewest')}
            onPress={() => listRef.current.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.md, paddingTop: 2 },
  firstRowInGroup: { paddingTop: 9 },
  day: { marginBottom: 9 },
  scrollButton: { position: 'absolute', end: SPACING.md, bottom: SPACING.md, borderRadius: RADII.pill },
});
