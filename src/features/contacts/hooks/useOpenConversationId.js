import { useSelector } from 'react-redux';

import { selectCollection } from '../../../store/documents/documentSelectors';

/** Returns the id of the contact's latest open conversation on this phone, if there is one. */
export function useOpenConversationId(contactId) {
  return useSelector((state) => {
    const [latestConversation] = Object.values(selectCollection(state, 'conversations'))
      .filter((conversation) => conversation.contactId === contactId && conversation.status !== 'closed')
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt);
    return latestConversation?.id;
  });
}
