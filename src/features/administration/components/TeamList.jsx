import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { TEAMS_QUERY } from '../../../store/workspace/workspaceQueries';
import { selectTeams, selectUsersById } from '../../../store/workspace/workspaceSelectors';

export default function TeamList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiveQuery(TEAMS_QUERY);
  const teams = useSelector(selectTeams);
  const usersById = useSelector(selectUsersById);

  function renderTeam({ item: { id, name, memberIds } }) {
    return (
      <NavigationRow
        leading={<Avatar id={id} icon="people" size={44} />}
        title={name}
        subtitle={t('team.memberCount', {
          count: memberIds.filter((userId) => usersById[userId]?.status === 'active').length,
        })}
        onPress={() => navigation.navigate('Team', { teamId: id })}
      />
    );
  }

  return (
    <QueryList
      query={{ ...query, documents: teams }}
      emptyState={{ icon: 'people-outline', title: t('team.emptyTitle'), message: t('team.emptyMessage') }}
      renderItem={renderTeam}
    />
  );
}
