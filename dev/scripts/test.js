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

// One for each Jest worker. For each query an emulator scans every document that its project ever had, and it runs one
// trigger at a time.
const BACKEND_COUNT = 2;

async function startWorkerBackends(addCleanup) {
  const basePorts = new Set();
  while (basePorts.size < BACKEND_COUNT) {
    basePorts.add(await findFreeBasePort());
  }
  await Promise.all([...basePorts].map((basePort) => startDevBackend({ basePort, shouldSeed: false, addCleanup })));
  return [...basePorts];
}

await runCommand(async ({ addCleanup }) => {
  const basePorts = await startWorkerBackends(addCleanup);
  await runNodeScript('jest/bin/jest', process.argv.slice(2), {
    env: { DOSTIKA_WORKER_BASE_PORTS: basePorts.join(',') },
    nodeFlags: NODE_FLAGS,
    addCleanup,
  });
});
