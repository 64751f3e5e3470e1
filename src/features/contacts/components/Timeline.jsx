import { TIMELINE_KINDS } from '@dostika/domain/timeline';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import InlineLoadState from '../../../components/InlineLoadState';
import { useNow } from '../../../hooks/useNow';
import { getEntryKey } from '../../../store/contacts/timelineEntries';
import { SPACING } from '../../../theme/metrics';
import { useTimeline } from '../hooks/useTimeline';
import NoteActions from './NoteActions';
import TimelineRow from './TimelineRow';

// Anchoring would scroll the header away when a newer entry arrives.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The history of a contact or of a company's contacts, in one list below `header`. */
export default function Timeline({ contactId, companyId, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const [kind, setKind] = useState(null);
  const [selectedNote, setSelectedNote] = useState(null);
  // A page from the server still holds a note that the user deleted afterwards.
  const [deletedNoteIds, setDeletedNoteIds] = useState([]);
  const timeline = useTimeline({ contactId, companyId, kind });
  const entries = timeline.entries.filter(({ id }) => !deletedNoteIds.includes(id));

  function openEntry(entry, route) {
    if (entry.kind === 'note' && contactId) {
      setSelectedNote(entry.record);
    } else {
      navigation.navigate(route.name, route.params);
    }
  }

  const listHeader = (
    <>
      {header}
      <ChipRow>
        {[null, ...TIMELINE_KINDS].map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(`timeline.filters.${value ?? 'all'}`)}
            isActive={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <>
      <FlashList
        aria-label={t('timeline.title')}
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => (
          <TimelineRow entry={item} isContactNameVisible={Boolean(companyId)} now={now} onPress={openEntry} />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<InlineLoadState query={timeline} hint={entries.length === 0 && t('timeline.empty')} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={timeline.loadMore}
      />
      {selectedNote && (
        <NoteActions
          note={selectedNote}
          onDeleted={() => setDeletedNoteIds([...deletedNoteIds, selectedNote.id])}
          onClose={() => setSelectedNote(null)}
        />
      )}
    </>
  );
}
