import { useTranslation } from 'react-i18next';

import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import ConversationView from '../components/ConversationView';

export default function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLiveDocument('conversations', route.params.conversationId);
  const conversation = query.document;

  if (!conversation) {
    return (
      <Screen>
        <ScreenHeader onBack={navigation.goBack} />
        <LoadState
          query={query}
          emptyState={{
            icon: 'chatbubble-outline',
            title: t('conversation.missingTitle'),
            message: t('errors.not-found'),
          }}
        />
      </Screen>
    );
  }
  return (
    <ConversationView
      key={conversation.id}
      conversation={conversation}
      focusedMessageId={route.params.messageId}
      shouldFocusComposer={route.params.shouldFocusComposer}
    />
  );
}
