import { useTranslation } from 'react-i18next';

import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import ConversationView from '../components/ConversationView';

export default function ConversationScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveDocument('conversations', route.params.conversationId);
  const conversation = query.document;

  if (!conversation) {
    return (
      <RecordLoadScreen
        query={query}
        emptyState={{
          icon: 'chatbubble-outline',
          title: t('conversation.missingTitle'),
          message: t('errors.not-found'),
        }}
      />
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
