import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '../../../../components/Sheet';
import { useRequest } from '../../../../hooks/useRequest';
import { translateDraft } from '../../../../store/assistant/assistantThunks';
import AiResult from './AiResult';
import LanguageChips from './LanguageChips';

/** A new email has no `conversationId`, so its customer's language is unknown. */
export default function DraftTranslationSheet({ conversationId = null, text, isHtml = false, onReplace, onClose }) {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(conversationId ? null : i18n.language);
  const request = useRequest(translateDraft, { conversationId, text, isHtml, language });

  return (
    <Sheet title={t('assistant.translationTitle')} onClose={onClose}>
      <LanguageChips hasCustomerOption={conversationId !== null} value={language} onChange={setLanguage} />
      <AiResult
        request={request}
        isHtml={isHtml}
        acceptLabel={t('assistant.replaceDraft')}
        onAccept={onReplace}
        onClose={onClose}
      />
    </Sheet>
  );
}
