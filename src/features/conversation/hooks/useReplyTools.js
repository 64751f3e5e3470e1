import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectHasAi } from '../../../store/workspace/workspaceSelectors';

/** Returns the AttachSheet `tiles` that help to write a reply, and the `toolName` that ReplyToolSheet shows. */
export function useReplyTools({ conversationId, text }) {
  const { t } = useTranslation();
  const hasAi = useSelector(selectHasAi);
  const [toolName, setToolName] = useState(null);
  const canTranslate = hasAi && text.trim() !== '';

  const tools = [
    { name: 'article', label: t('articlePicker.tile'), icon: 'book', tone: 'info' },
    { name: 'savedReply', label: t('savedReplies.title'), icon: 'bookmark', tone: 'warning' },
    hasAi && conversationId && { name: 'suggestion', label: t('assistant.suggest'), icon: 'sparkles', tone: 'accent' },
    canTranslate && { name: 'translation', label: t('assistant.translate'), icon: 'language', tone: 'info' },
  ];
  const tiles = tools.filter(Boolean).map((tool) => ({ ...tool, onPress: () => setToolName(tool.name) }));
  return { tiles, canTranslate, toolName, setToolName };
}
