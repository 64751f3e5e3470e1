import { useSelector } from 'react-redux';

import { selectCollection } from '../store/documents/documentSelectors';

/** Returns the mailboxes that can send. */
export function useEmailChannels() {
  const channelsById = useSelector((state) => selectCollection(state, 'channels'));
  return Object.values(channelsById).filter(({ type, status }) => type === 'email' && status !== 'disconnected');
}
