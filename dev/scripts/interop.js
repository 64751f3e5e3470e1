import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CommandError, findProgram, PROJECT_ROOT, runCommand } from './commands.js';

const TEST_DIRECTORY = path.join(PROJECT_ROOT, 'tests/interop');
const NODE_OPTIONS = [
  '--test',
  // The native WebRTC threads never exit.
  '--test-force-exit',
  '--test-concurrency=1',
  '--test-reporter=spec',
  '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
];

function listTestPaths(nameFilter = '') {
  return readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.test.js') && fileName.includes(nameFilter))
    .map((fileName) => path.join(TEST_DIRECTORY, fileName));
}

// WebRTC gathers candidates on every interface, so the tests get a network namespace that has only loopback.
// The PID namespace ends every server that a test started, also after a crash.
function listNamespaceArguments() {
  const userOptions = process.getuid() === 0 ? [] : ['--map-root-user'];
  const startLoopback = ['sh', '-c', '"$0" link set lo up && "$@"', findProgram('iproute2', ['ip'])];
  return [...userOptions, '--net', '--pid', '--kill-child', ...startLoopback];
}

await runCommand(async ({ addCleanup }) => {
  const testPaths = listTestPaths(process.argv[2]);
  if (testPaths.length === 0) {
    throw new CommandError(`No file in tests/interop matches "${process.argv[2]}".`);
  }
  const child = spawn(
    findProgram('Linux with util-linux', ['unshare']),
    [...listNamespaceArguments(), process.execPath, ...NODE_OPTIONS, ...testPaths],
    { cwd: PROJECT_ROOT, stdio: 'inherit' },
  );
  // unshare ignores SIGTERM while it waits for its child.
  addCleanup(() => child.kill('SIGKILL'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
});
