import { deleteExpiredContents } from '../attachments/attachmentStore.js';
import { deleteUnusedUploads } from '../attachments/uploadRetention.js';
import { failExpiredChannels } from '../channelSetup/failExpiredChannels.js';
import { pollMailboxes } from '../channels/email/pollMailboxes.js';
import { failExpiredSends } from '../outbound/failExpiredSends.js';
import { runDueJobs } from './runJob.js';

const SCHEDULED_TASKS = [
  runDueJobs,
  failExpiredSends,
  pollMailboxes,
  failExpiredChannels,
  deleteUnusedUploads,
  deleteExpiredContents,
];

/** Runs once a minute. A task that fails does not stop the others. */
export async function runScheduledTasks(services) {
  await Promise.all(
    SCHEDULED_TASKS.map((runTask) =>
      runTask(services).catch((error) => services.logger.error(`Scheduled task ${runTask.name} failed`, error)),
    ),
  );
}
