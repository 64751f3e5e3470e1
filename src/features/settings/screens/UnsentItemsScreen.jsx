import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DiscardEntryDialog from '../../../components/thread/DiscardEntryDialog';
import { describeMessage, getConversationTitle } from '../../../components/thread/messageLabels';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDiscardEntry } from '../../../hooks/useDiscardEntry';
import { isolateText } from '../../../i18n/textDirection';
import { translateError } from '../../../i18n/translateError';
import { selectCollection } from '../../../store/documents/documentSelectors';
import { selectOutboxEntries } from '../../../store/outbox/outboxSlice';
import { retryOutboxEntry } from '../../../store/outbox/outboxThunks';
import { SPACING } from '../../../theme/metrics';

function getEntryText(t, { document, summary }) {
  return document ? describeMessage(t, { type: 'text', ...document }).text : (summary ?? t('unsent.change'));
}

/** Lists the whole outbox, so that an entry stays reachable after its conversation has left the user's Inbox. */
export default function UnsentItemsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const entries = useSelector(selectOutboxEntries);
  const conversationsById = useSelector((state) => selectCollection(state, 'conversations'));
  const { requestDiscard, dialogProps } = useDiscardEntry();
  const retry = useAsyncAction(({ id }) => dispatch(retryOutboxEntry(id)));

  function renderEntry({ item: entry }) {
    const hasFailed = entry.status !== 'pending';
    const text = getEntryText(t, entry);
    const statusText = hasFailed ? translateError(t, entry.failure) : t('unsent.waiting');
    const conversation = conversationsById[entry.document?.conversationId];
    const Row = conversation ? NavigationRow : ListRow;
    return (
      <View>
        <Row
          leading={
            <IconTile
              icon={hasFailed ? 'alert-circle-outline' : 'time-outline'}
              tone={hasFailed ? 'danger' : 'neutral'}
            />
          }
          title={text}
          subtitle={conversation ? `${statusText}\n${isolateText(getConversationTitle(t, conversation))}` : statusText}
          onPress={conversation && (() => navigation.navigate('Conversation', { conversationId: conversation.id }))}
        />
        {hasFailed && (
          <View style={styles.actions}>
            <Button variant="text" label={t('thread.copy')} onPress={() => copyText(text)} />
            <Button variant="text" label={t('common.discard')} onPress={() => requestDiscard(entry)} />
            <Button variant="text" icon="refresh" label={t('common.retry')} onPress={() => retry.runAction(entry)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('unsent.title')} onBack={navigation.goBack} />
      <QueryList
        query={{ status: 'ready', documents: entries }}
        emptyState={{ icon: 'cloud-done-outline', title: t('unsent.emptyTitle'), message: t('unsent.emptyMessage') }}
        renderItem={renderEntry}
      />
      <DiscardEntryDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
