import { findFreeBasePort } from '../backend/ports.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { runCommand, runNodeScript } from './commands.js';

// Rendering allocates many short-lived objects, and a larger young generation collects them for less CPU. The workers
// and emulators leave no core free for the collector's threads. Each test file reuses the bytecode of the last.
const NODE_FLAGS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=128',
  '--single-threaded-gc',
  '--no-flush-bytecode',
];

await runCommand(async ({ addCleanup }) => {
  const basePort = await findFreeBasePort();
  await startDevBackend({ basePort, shouldSeed: false, addCleanup });
  await runNodeScript('jest/bin/jest', process.argv.slice(2), {
    env: { DOSTIKA_BASE_PORT: String(basePort) },
    nodeFlags: NODE_FLAGS,
    addCleanup,
  });
});
