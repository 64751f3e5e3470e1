import { MAX_QUERY_LENGTH, normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import IconTile from '../../../components/IconTile';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectHasRole, selectUserId } from '../../../store/session/sessionSlice';
import { openDirectThread } from '../../../store/teamChat/teamChatThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import { RADII, SPACING } from '../../../theme/metrics';
import TeammateRow from '../components/TeammateRow';

export default function NewTeamChatScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [searchText, setSearchText] = useState('');
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => id !== userId);
  const matches = teammates.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
  const opening = useAsyncAction(async (teammateId) => {
    const threadId = await dispatch(openDirectThread(teammateId));
    if (navigation.isFocused()) {
      navigation.replace('TeamThread', { threadId });
    }
  });

  if (teammates.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('teamChat.new')} onBack={navigation.goBack} />
        <EmptyState
          icon="people-outline"
          title={t('teamChat.noTeammatesTitle')}
          message={t('teamChat.noTeammates')}
          action={isAdmin && { label: t('invite.title'), onPress: () => navigation.navigate('Invite') }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('teamChat.new')} onBack={navigation.goBack} />
      <SearchField
        label={t('transfer.searchTeammates')}
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <NavigationRow
        leading={<IconTile icon="people-outline" size={44} radius={RADII.pill} />}
        title={t('teamChat.newGroup')}
        onPress={() => navigation.replace('GroupForm', {})}
      />
      <QueryList
        query={opening.isPending ? { status: 'loading', documents: [] } : { status: 'ready', documents: matches }}
        emptyState={{
          icon: 'search-outline',
          title: t('search.noResultsTitle'),
          message: t('search.noResultsMessage'),
        }}
        ListHeaderComponent={<SectionTitle title={t('transfer.teammates')} />}
        renderItem={({ item }) => <TeammateRow teammate={item} onPress={() => opening.runAction(item.id)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
