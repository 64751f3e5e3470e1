import { seedDemoData } from '../seed/seedDemoData.js';

/** For a task that runs its own jobs, in order. The triggers and the schedule would run them a second time. */
export async function runWithoutTriggers({ urls, schedule }, runTask) {
  schedule.isPaused = true;
  await fetch(`${urls.hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  const result = await runTask();
  await fetch(`${urls.hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  schedule.isPaused = false;
  return result;
}

export function seedWithoutTriggers(backend) {
  return runWithoutTriggers(backend, () => seedDemoData(backend));
}
