import * as administration from '../administration/jobs.js';
import * as attachments from '../attachments/jobs.js';
import * as autoReplies from '../autoReplies/jobs.js';
import * as calls from '../calls/jobs.js';
import * as channelSetup from '../channelSetup/jobs.js';
import * as comments from '../comments/jobs.js';
import * as contacts from '../contacts/jobs.js';
import * as conversations from '../conversations/jobs.js';
import * as notifications from '../notifications/jobs.js';
import * as search from '../search/jobs.js';
import * as templates from '../templates/jobs.js';
import * as teamChat from '../teamChat/jobs.js';
import * as tickets from '../tickets/jobs.js';

// Each area's jobs.js exports its handlers under the names of the job types.
const HANDLERS_BY_AREA = {
  administration,
  attachments,
  autoReplies,
  calls,
  channelSetup,
  comments,
  contacts,
  conversations,
  notifications,
  search,
  templates,
  teamChat,
  tickets,
};

/** Returns `[areaName, handleJob(context, payload)]` for each area that handles `type`. */
export function listJobHandlers(type) {
  return Object.entries(HANDLERS_BY_AREA)
    .filter(([, handlers]) => type in handlers)
    .map(([areaName, handlers]) => [areaName, handlers[type]]);
}
