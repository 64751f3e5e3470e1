import * as authOperations from '../auth/operations.js';
import * as conversationOperations from '../conversations/operations.js';
import * as notificationOperations from '../notifications/operations.js';
import * as outboundOperations from '../outbound/operations.js';

export const OPERATIONS_BY_NAME = new Map(
  Object.entries({
    ...authOperations,
    ...conversationOperations,
    ...notificationOperations,
    ...outboundOperations,
  }),
);
