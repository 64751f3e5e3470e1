import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getConversationTitle } from '../../../components/thread/messageLabels';
import { selectDocument } from '../../../store/documents/documentSelectors';

/**
 * Describes who receives a template. The template routes' `params` hold `channelId`, and either `conversationId` or,
 * for a new conversation, `recipient`, which is `{ name, contactId?, phone? }`.
 */
export function useTemplateTarget({ conversationId, recipient }) {
  const { t } = useTranslation();
  const conversation = useSelector((state) => selectDocument(state, 'conversations', conversationId));
  const name = recipient?.name || getConversationTitle(t, conversation ?? {});
  return { name, hasStoppedMarketing: conversation?.hasStoppedMarketing };
}
