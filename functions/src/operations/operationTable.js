import * as administrationOperations from '../administration/operations.js';
import * as assistantOperations from '../assistant/operations.js';
import * as attachmentOperations from '../attachments/operations.js';
import * as authOperations from '../auth/operations.js';
import * as callOperations from '../calls/operations.js';
import * as channelSetupOperations from '../channelSetup/operations.js';
import * as emailOperations from '../channels/email/operations.js';
import * as commentOperations from '../comments/operations.js';
import * as contactOperations from '../contacts/operations.js';
import * as conversationOperations from '../conversations/operations.js';
import * as knowledgeBaseOperations from '../knowledgeBase/operations.js';
import * as notificationOperations from '../notifications/operations.js';
import * as outboundOperations from '../outbound/operations.js';
import * as savedReplyOperations from '../savedReplies/operations.js';
import * as searchOperations from '../search/operations.js';
import * as templateOperations from '../templates/operations.js';
import * as teamChatOperations from '../teamChat/operations.js';
import * as teamOverviewOperations from '../teamOverview/operations.js';
import * as ticketOperations from '../tickets/operations.js';

export const OPERATIONS_BY_NAME = new Map(
  Object.entries({
    ...administrationOperations,
    ...assistantOperations,
    ...attachmentOperations,
    ...authOperations,
    ...callOperations,
    ...channelSetupOperations,
    ...commentOperations,
    ...contactOperations,
    ...conversationOperations,
    ...emailOperations,
    ...knowledgeBaseOperations,
    ...notificationOperations,
    ...outboundOperations,
    ...savedReplyOperations,
    ...searchOperations,
    ...templateOperations,
    ...teamChatOperations,
    ...teamOverviewOperations,
    ...ticketOperations,
  }),
);
