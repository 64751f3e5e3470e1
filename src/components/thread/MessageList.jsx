import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import IconButton from '../IconButton';
import LoadState from '../LoadState';
import StaleDataBanner from '../StaleDataBanner';
import { THREAD_PADDING } from './bubbleMetrics';
import ThreadNotice from './ThreadNotice';
import { useThreadScroll } from './useThreadScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function getRowKey({ message }) {
  return message.id;
}

function getRowType({ message }) {
  return `${message.direction}/${message.type}`;
}

/**
 * `thread` is the result of useThread, or of useAnchoredThread together with `onShowNewest`. `renderMessage(row)`
 * returns a memoized element. Each new `focus`, which is `{ messageId }`, scrolls to that message.
 * `onShowLastInbound(lastInboundId)` is called once the list has reached that message.
 */
export default function MessageList({
  thread,
  now,
  focus,
  lastInboundId,
  renderMessage,
  onShowNewest,
  onShowLastInbound,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const { listRef, isNearEnd, focusIndex, highlightedId, scrollToEnd, handleScroll, handleLoad } = useThreadScroll(
    thread.rows,
    focus,
  );
  const isAnchored = Boolean(onShowNewest);
  const isAtNewest = isNearEnd && !isAnchored;
  const isLastInboundShown =
    isAtNewest || (isNearEnd && thread.rows.some(({ message }) => message.id === lastInboundId));

  useEffect(() => {
    if (isLastInboundShown) {
      onShowLastInbound?.(lastInboundId);
    }
  }, [isLastInboundShown, lastInboundId, onShowLastInbound]);

  // The keyboard and a growing composer shrink the list from below.
  function handleLayout() {
    if (isAtNewest && focusIndex === -1) {
      scrollToEnd({ animated: false });
    }
  }

  function renderRow({ item: row }) {
    const isHighlighted = row.message.id === highlightedId;
    return (
      <View style={row.isFirstInGroup && styles.firstRowInGroup}>
        {row.isFirstOfDay && <ThreadNotice text={formatDay(row.message.at, now)} style={styles.day} />}
        <View style={styles.row}>
          {isHighlighted && (
            <View style={[StyleSheet.absoluteFill, styles.highlight, { backgroundColor: colors.primary }]} />
          )}
          {renderMessage(row)}
        </View>
      </View>
    );
  }

  if (thread.rows.length === 0) {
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
        initialScrollIndex={isAnchored && focusIndex !== -1 ? focusIndex : undefined}
        maintainVisibleContentPosition={isAnchored ? undefined : SCROLL_ANCHORING}
        onEndReached={thread.loadNewer}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onStartReached={thread.loadMore}
      />
      {!isAtNewest && (
        <View style={[styles.scrollButton, { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` }]}>
          <IconButton
            icon="chevron-down"
            color="textSecondary"
            label={t('thread.scrollToNewest')}
            onPress={onShowNewest ?? (() => scrollToEnd({ animated: true }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
  row: { paddingHorizontal: THREAD_PADDING, paddingVertical: 1 },
  firstRowInGroup: { paddingTop: 7 },
  highlight: { opacity: 0.22 },
  day: { marginBottom: 9 },
  scrollButton: { position: 'absolute', end: SPACING.md, bottom: SPACING.md, borderRadius: RADII.pill },
});
