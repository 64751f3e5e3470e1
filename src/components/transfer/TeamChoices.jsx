import { useTranslation } from 'react-i18next';

import Avatar from '../Avatar';
import ChoiceRow from '../ChoiceRow';
import ListHint from '../ListHint';

export default function TeamChoices({ teams, selectedId, onSelect }) {
  const { t } = useTranslation();

  if (teams.length === 0) {
    return <ListHint text={t('transfer.noTeams')} />;
  }
  return teams.map((team) => (
    <ChoiceRow
      key={team.id}
      title={team.name}
      subtitle={t('transfer.availableCount', { count: team.availableCount })}
      leading={<Avatar id={team.id} icon="people" size={40} />}
      isSelected={team.id === selectedId}
      onPress={() => onSelect(team)}
    />
  ));
}
