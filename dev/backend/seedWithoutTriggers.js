import { seedDemoData } from '../seed/seedDemoData.js';

/** The seed runs its own jobs, in order. The emulator's triggers would run them a second time, halfway through. */
export async function seedWithoutTriggers(backend) {
  await fetch(`${backend.urls.hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  const demoData = await seedDemoData(backend);
  await fetch(`${backend.urls.hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  return demoData;
}
