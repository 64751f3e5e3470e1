import { MAX_QUERY_LENGTH, normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import IconTile from '../../../components/IconTile';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectUserId } from '../../../store/session/sessionSlice';
import { openDirectThread } from '../../../store/teamChat/teamChatThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import { RADII, SPACING } from '../../../theme/metrics';
import TeammateRow from '../components/TeammateRow';

export default function NewTeamChatScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [searchText, setSearchText] = useState('');
  const teammates = useSelector(selectActiveUsers).filter(
    ({ id, name }) => id !== userId && normalizeSearchText(name).includes(normalizeSearchText(searchText)),
  );
  const opening = useAsyncAction(async (teammateId) => {
    const threadId = await dispatch(openDirectThread(teammateId));
    if (navigation.isFocused()) {
      navigation.replace('TeamThread', { threadId });
    }
  });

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
        query={opening.isPending ? { status: 'loading', documents: [] } : { status: 'ready', documents: teammates }}
        emptyState={{
          icon: 'people-outline',
          title: t('search.noResultsTitle'),
          message: searchText ? t('search.noResultsMessage') : t('teamChat.noTeammates'),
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
