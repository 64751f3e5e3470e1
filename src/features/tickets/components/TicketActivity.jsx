import { getTicketActivityPath } from '@dostika/domain/tickets';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import InlineLoadState from '../../../components/InlineLoadState';
import { scrollListToEnd } from '../../../components/scrollListToEnd';
import SectionTitle from '../../../components/SectionTitle';
import DiscardEntryDialog from '../../../components/thread/DiscardEntryDialog';
import { useDiscardEntry } from '../../../hooks/useDiscardEntry';
import { useThread } from '../../../hooks/useThread';
import { SPACING } from '../../../theme/metrics';
import HistoryRow from './HistoryRow';
import TicketComment from './TicketComment';

// Anchoring would scroll the header away when earlier entries load.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A ticket's comments and history, oldest first, in one list below `header`. */
export default function TicketActivity({ ticketId, now, header }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const activity = useThread(getTicketActivityPath(ticketId));
  const { requestDiscard, dialogProps } = useDiscardEntry();
  const entries = activity.rows.map(({ message }) => message);
  const lastUnsentId = entries.findLast(({ isInOutbox }) => isInOutbox)?.id;

  useEffect(() => {
    if (lastUnsentId) {
      scrollListToEnd(listRef, { animated: true });
    }
  }, [lastUnsentId]);

  function renderEntry({ item }) {
    return item.change ? (
      <HistoryRow entry={item} now={now} />
    ) : (
      <TicketComment comment={item} now={now} onDiscard={requestDiscard} />
    );
  }

  const listHeader = (
    <>
      {header}
      <SectionTitle title={t('tickets.activity')} />
      {activity.hasMore && <Button variant="text" label={t('tickets.showEarlier')} onPress={activity.loadMore} />}
    </>
  );
  return (
    <>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={({ change }) => (change ? 'change' : 'comment')}
        renderItem={renderEntry}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<InlineLoadState query={activity} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      />
      <DiscardEntryDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
});
