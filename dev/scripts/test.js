import { findFreeBasePort } from '../backend/ports.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { runCommand, runNodeScript } from './commands.js';

await runCommand(async ({ addCleanup }) => {
  const basePort = await findFreeBasePort();
  await startDevBackend({ basePort, shouldSeed: false, addCleanup });
  await runNodeScript('jest/bin/jest', process.argv.slice(2), {
    // Rendering allocates many short-lived objects, and a larger young generation collects them for less CPU.
    env: { DOSTIKA_BASE_PORT: String(basePort), NODE_OPTIONS: '--max-semi-space-size=128' },
    addCleanup,
  });
});
