import { seedDemoData } from '../seed/seedDemoData.js';

/** For a task that runs its own jobs, in order. The emulator's triggers would run them a second time. */
export async function runWithoutTriggers({ urls }, runTask) {
  await fetch(`${urls.hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  const result = await runTask();
  await fetch(`${urls.hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  return result;
}

export function seedWithoutTriggers(backend) {
  return runWithoutTriggers(backend, () => seedDemoData(backend));
}
