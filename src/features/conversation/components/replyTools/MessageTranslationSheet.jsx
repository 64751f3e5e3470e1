import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '../../../../components/Sheet';
import { useCopyText } from '../../../../hooks/useCopyText';
import { useRequest } from '../../../../hooks/useRequest';
import { translateMessage } from '../../../../store/assistant/assistantThunks';
import AiResult from './AiResult';
import LanguageChips from './LanguageChips';

export default function MessageTranslationSheet({ message, onClose }) {
  const { t, i18n } = useTranslation();
  const copyText = useCopyText();
  const [language, setLanguage] = useState(i18n.language);
  const request = useRequest(translateMessage, {
    conversationId: message.conversationId,
    messageId: message.id,
    language,
  });

  return (
    <Sheet title={t('assistant.translationTitle')} onClose={onClose}>
      <LanguageChips value={language} onChange={setLanguage} />
      <AiResult request={request} acceptLabel={t('assistant.copyTranslation')} onAccept={copyText} onClose={onClose} />
    </Sheet>
  );
}
