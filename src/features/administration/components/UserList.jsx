import { normalizeSearchText } from '@dostika/domain/searchText';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AvailabilityPill from '../../../components/AvailabilityPill';
import Avatar from '../../../components/Avatar';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import SearchField from '../../../components/SearchField';
import StatusPill from '../../../components/StatusPill';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { ALL_USERS_QUERY } from '../../../store/workspace/workspaceQueries';
import { SPACING } from '../../../theme/metrics';

// "active" sorts before "deactivated".
function compareUsers(first, second) {
  return first.status.localeCompare(second.status) || first.name.localeCompare(second.name);
}

export default function UserList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiveQuery(ALL_USERS_QUERY);
  const [searchText, setSearchText] = useState('');
  const normalizedText = normalizeSearchText(searchText).trim();
  const documents = query.documents
    .filter(({ name, email, extension }) =>
      normalizeSearchText(`${name} ${email} ${extension}`).includes(normalizedText),
    )
    .sort(compareUsers);

  function renderUser({ item: { id, name, role, extension, status, availability } }) {
    return (
      <NavigationRow
        leading={<Avatar id={id} name={name} size={44} />}
        title={name}
        subtitle={extension ? t('more.roleWithExtension', { role: t(`roles.${role}`), extension }) : t(`roles.${role}`)}
        trailing={
          status === 'active' ? (
            <AvailabilityPill availability={availability} />
          ) : (
            <StatusPill tone="danger" label={t('user.deactivated')} />
          )
        }
        onPress={() => navigation.navigate('User', { userId: id })}
      />
    );
  }

  return (
    <>
      <SearchField label={t('people.search')} value={searchText} style={styles.search} onChangeText={setSearchText} />
      <QueryList
        query={{ ...query, documents }}
        emptyState={{
          icon: 'search-outline',
          title: t('people.noResultsTitle'),
          message: t('people.noResultsMessage'),
        }}
        renderItem={renderUser}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
