import { fillReplyVariables, searchSavedReplies } from '@dostika/domain/savedReplies';
import { useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { SAVED_REPLIES_QUERY } from '../../../store/savedReplies/savedReplyQueries';
import { selectCurrentUser } from '../../../store/workspace/workspaceSelectors';

// A group's `contactName` lists its participants.
function selectContactName(state, conversationId) {
  const conversation = selectDocument(state, 'conversations', conversationId);
  return conversation && !conversation.isGroup ? conversation.contactName : '';
}

/** Returns the saved replies' `query`, and the `matches` of `searchText` with their variables filled in. */
export function useSavedReplySearch(conversationId, searchText) {
  const query = useLiveQuery(SAVED_REPLIES_QUERY);
  const contactName = useSelector((state) => selectContactName(state, conversationId));
  const agentName = useSelector((state) => selectCurrentUser(state)?.name ?? '');
  const replies = query.documents.map((reply) => ({
    ...reply,
    body: fillReplyVariables(reply.body, { contactName, agentName }),
  }));
  return { query, matches: searchSavedReplies(replies, searchText) };
}
