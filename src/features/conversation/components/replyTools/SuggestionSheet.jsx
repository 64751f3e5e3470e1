import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import { useRequest } from '../../../../hooks/useRequest';
import { suggestReply } from '../../../../store/assistant/assistantThunks';
import AiResult from './AiResult';

export default function SuggestionSheet({ conversationId, onInsert, onClose }) {
  const { t } = useTranslation();
  const [suggestionIndex, setSuggestionIndex] = useState(0);
  const request = useRequest(suggestReply, { conversationId, suggestionIndex });

  return (
    <Sheet title={t('assistant.suggestionTitle')} onClose={onClose}>
      <AiResult request={request} acceptLabel={t('assistant.addToDraft')} onAccept={onInsert} onClose={onClose}>
        <Button
          variant="text"
          icon="refresh"
          label={t('assistant.suggestAnother')}
          isDisabled={request.status !== 'ready'}
          onPress={() => setSuggestionIndex(suggestionIndex + 1)}
        />
      </AiResult>
    </Sheet>
  );
}
