import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AvailabilityPill from '../../../components/AvailabilityPill';
import Avatar from '../../../components/Avatar';
import ChoiceRow from '../../../components/ChoiceRow';
import ListHint from '../../../components/ListHint';
import SearchField from '../../../components/SearchField';
import { useRequest } from '../../../hooks/useRequest';
import { fetchOpenConversationCounts } from '../../../store/conversations/conversationThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';

// More rows would push the note and the button out of view.
const MAX_VISIBLE_COUNT = 5;
const AVAILABILITY_RANKS = { available: 0, busy: 1, offline: 2 };

export default function TeammateChoices({ excludedUserId, selectedId, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => id !== excludedUserId);
  const matches = teammates
    .filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)))
    .sort((first, second) => AVAILABILITY_RANKS[first.availability] - AVAILABILITY_RANKS[second.availability]);
  const visibleTeammates = matches.slice(0, MAX_VISIBLE_COUNT);
  const { result } = useRequest(
    fetchOpenConversationCounts,
    visibleTeammates.map(({ id }) => id),
  );

  return (
    <>
      {teammates.length > MAX_VISIBLE_COUNT && (
        <SearchField
          label={t('transfer.searchTeammates')}
          value={searchText}
          style={styles.search}
          onChangeText={setSearchText}
        />
      )}
      {visibleTeammates.map((teammate) => (
        <ChoiceRow
          key={teammate.id}
          title={teammate.name}
          subtitle={
            result
              ? t('transfer.openCount', { count: result.countsByUserId[teammate.id] })
              : t(`roles.${teammate.role}`)
          }
          leading={<Avatar id={teammate.id} name={teammate.name} size={40} />}
          trailing={<AvailabilityPill availability={teammate.availability} />}
          isSelected={teammate.id === selectedId}
          onPress={() => onSelect(teammate)}
        />
      ))}
      {matches.length === 0 && <ListHint text={t('transfer.noTeammates')} />}
      {matches.length > MAX_VISIBLE_COUNT && <ListHint text={t('transfer.searchForMore')} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
