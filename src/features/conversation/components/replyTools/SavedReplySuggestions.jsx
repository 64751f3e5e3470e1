import { ScrollView, StyleSheet } from 'react-native';

import SavedReplyRow from '../../../../components/SavedReplyRow';
import { RADII } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { useSavedReplySearch } from '../../hooks/useSavedReplySearch';

const MAX_SUGGESTION_COUNT = 20;

/** Offers the replies that match `shortcutQuery`, the result of findShortcutQuery. */
export default function SavedReplySuggestions({ conversationId, shortcutQuery, onChangeText }) {
  const { colors } = useTheme();
  const { matches } = useSavedReplySearch(conversationId, shortcutQuery.searchText);
  const completeShortcut = ({ body }) => onChangeText(shortcutQuery.precedingText + body);

  return (
    matches.length > 0 && (
      <ScrollView keyboardShouldPersistTaps="always" style={[styles.list, { backgroundColor: colors.incomingBubble }]}>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((reply) => (
          <SavedReplyRow key={reply.id} reply={reply} numberOfLines={1} onPress={completeShortcut} />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 170, borderRadius: RADII.lg },
});
