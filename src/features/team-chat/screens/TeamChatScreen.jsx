import { getTeamMessagesPath } from '@dostika/domain/teamChat';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';

import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useNow } from '../../../hooks/useNow';
import { selectDraft } from '../../../store/drafts/draftsSlice';
import { selectQueueEntries } from '../../../store/outbox/outboxSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import { createTeamThreadsQuery } from '../../../store/teamChat/teamChatQueries';
import TeamThreadRow from '../components/TeamThreadRow';

// Opening a direct thread creates it, which must not put an empty row in the teammate's list.
function hasActivity(state, { id, lastMessage }) {
  const messagesPath = getTeamMessagesPath(id);
  return (
    lastMessage !== null ||
    selectDraft(state, messagesPath) !== '' ||
    selectQueueEntries(state, messagesPath).length > 0
  );
}

export default function TeamChatScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const query = useLiveQuery(createTeamThreadsQuery(useSelector(selectUserId)));
  const threads = useSelector((state) => query.documents.filter((thread) => hasActivity(state, thread)), shallowEqual);
  const startChat = () => navigation.navigate('NewTeamChat');

  return (
    <Screen>
      <ScreenHeader title={t('teamChat.title')} onBack={navigation.goBack} />
      <QueryList
        query={{ ...query, documents: threads }}
        emptyState={{
          icon: 'chatbox-outline',
          title: t('teamChat.emptyTitle'),
          message: t('teamChat.emptyMessage'),
          action: { label: t('teamChat.new'), onPress: startChat },
        }}
        renderItem={({ item }) => (
          <TeamThreadRow
            thread={item}
            now={now}
            onPress={() => navigation.navigate('TeamThread', { threadId: item.id })}
          />
        )}
      />
      {threads.length > 0 && (
        <FloatingButton
          icon="create-outline"
          label={t('teamChat.new')}
          bottomInset={insets.bottom}
          onPress={startChat}
        />
      )}
    </Screen>
  );
}
