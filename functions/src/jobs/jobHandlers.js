import * as notifications from '../notifications/jobs.js';

// Each area's jobs.js exports its handlers under the names of the job types.
const HANDLERS_BY_AREA = { notifications };

/** Returns `[areaName, handleJob(context, payload)]` for each area that handles `type`. */
export function listJobHandlers(type) {
  return Object.entries(HANDLERS_BY_AREA)
    .filter(([, handlers]) => type in handlers)
    .map(([areaName, handlers]) => [areaName, handlers[type]]);
}
