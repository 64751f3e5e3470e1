import { isAvailableUser } from '@dostika/domain/conversationRules';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import ChoiceRow from '../../../components/ChoiceRow';
import ListHint from '../../../components/ListHint';
import { selectTeams, selectUsersById } from '../../../store/workspace/workspaceSelectors';

export default function TeamChoices({ excludedUserId, selectedId, onSelect }) {
  const { t } = useTranslation();
  const teams = useSelector(selectTeams);
  const usersById = useSelector(selectUsersById);

  function countAvailableMembers({ memberIds }) {
    return memberIds.filter((id) => id !== excludedUserId && id in usersById && isAvailableUser(usersById[id])).length;
  }

  if (teams.length === 0) {
    return <ListHint text={t('transfer.noTeams')} />;
  }
  return teams.map((team) => (
    <ChoiceRow
      key={team.id}
      title={team.name}
      subtitle={t('transfer.availableCount', { count: countAvailableMembers(team) })}
      leading={<Avatar id={team.id} icon="people" size={40} />}
      isSelected={team.id === selectedId}
      onPress={() => onSelect(team)}
    />
  ));
}
