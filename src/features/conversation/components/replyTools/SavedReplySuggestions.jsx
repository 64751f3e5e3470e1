import { ScrollView, StyleSheet } from 'react-native';

import SavedReplyRow from '../../../../components/SavedReplyRow';
import { RADII } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { useSavedReplySearch } from '../../hooks/useSavedReplySearch';

const MAX_SUGGESTION_COUNT = 20;

/** Offers the replies that match `shortcutQuery`, the result of findShortcutQuery. `onSelect` receives a reply. */
export default function SavedReplySuggestions({ conversationId, shortcutQuery, onSelect }) {
  const { colors } = useTheme();
  const { matches } = useSavedReplySearch(conversationId, shortcutQuery.searchText);

  return (
    matches.length > 0 && (
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={[styles.list, { backgroundColor: colors.incomingBubble, borderColor: colors.border }]}
      >
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((reply) => (
          <SavedReplyRow key={reply.id} reply={reply} numberOfLines={1} onPress={onSelect} />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 170, borderWidth: 1, borderRadius: RADII.lg },
});
