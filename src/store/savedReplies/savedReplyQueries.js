import { MAX_SAVED_REPLY_COUNT } from '@dostika/domain/savedReplies';

import { createOfflineQuery } from '../cache/createOfflineQuery';

/** Every saved reply is kept on the phone. */
export const SAVED_REPLIES_QUERY = {
  ...createOfflineQuery('savedReplies', { limit: MAX_SAVED_REPLY_COUNT }),
  shouldDetectDeletions: true,
};
