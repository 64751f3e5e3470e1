import { completeMention, listMentionCandidates } from '@dostika/domain/mentions';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AvailabilityPill from '../AvailabilityPill';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

const MAX_SUGGESTION_COUNT = 20;

/** Offers those of `users` who match a mention at the end of `text`. */
export default function MentionSuggestions({ text, users, onChangeText }) {
  const { colors } = useTheme();
  const candidates = listMentionCandidates(text, users).slice(0, MAX_SUGGESTION_COUNT);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={[styles.list, { backgroundColor: colors.incomingBubble }]}>
      {candidates.map(({ id, name, availability }) => (
        <ListRow
          key={id}
          title={name}
          leading={<Avatar id={id} name={name} size={32} />}
          trailing={<AvailabilityPill availability={availability} />}
          onPress={() => onChangeText(completeMention(text, name))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 182, borderRadius: RADII.lg },
});
