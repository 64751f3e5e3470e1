import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../environment.js';
import { CommandError, findProgram, PROJECT_ROOT } from '../scripts/commands.js';

const READY_TEXT = 'All emulators ready';
const PROBLEM_PATTERN = /"severity":"(WARNING|ERROR)"|Error:/;
const JAVA_OPTIONS = [
  // The optimizing compiler costs more CPU than it saves in an emulator that runs for minutes.
  '-XX:TieredStopAtLevel=1',
  '-XX:+UseSerialGC',
  // Huge pages make queries, which scan the heap, faster. Only Linux has the option.
  '-XX:+IgnoreUnrecognizedVMOptions',
  '-XX:+UseTransparentHugePages',
];

function createEmulatorConfig(ports, host) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each backend test file uses a project of its own.
      singleProjectMode: false,
    },
  };
}

// Resolves when the emulators are ready, and prints their warnings and errors from then on.
function waitUntilReady(emulatorProcess) {
  const startupLines = [];
  let isReady = false;

  return new Promise((resolve, reject) => {
    function handleLine(line) {
      if (line.includes(READY_TEXT)) {
        isReady = true;
        resolve();
      } else if (!isReady) {
        startupLines.push(line);
      } else if (PROBLEM_PATTERN.test(line)) {
        console.warn(line);
      }
      if (!isReady && line.includes('Failed to load function definition')) {
        emulatorProcess.kill('SIGINT');
        reject(new CommandError(`The functions failed to load:\n${startupLines.join('\n')}`));
      }
    }
    createInterface({ input: emulatorProcess.stdout }).on('line', handleLine);
    createInterface({ input: emulatorProcess.stderr }).on('line', handleLine);
    emulatorProcess.once('close', (exitCode) => {
      reject(new CommandError(`The emulators exited with code ${exitCode}:\n${startupLines.join('\n')}`));
    });
  });
}

export async function startEmulators({ basePort, host, addCleanup }) {
  findProgram('Java', ['java']);
  const firebasePath = findProgram('The Firebase CLI', ['firebase']);

  // The CLI resolves paths from the config file and refuses those outside its directory.
  const configPath = path.join(PROJECT_ROOT, `firebase.${basePort}.generated.json`);
  writeFileSync(configPath, JSON.stringify(createEmulatorConfig(getPorts(basePort), host)));
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'dostika-'));

  const emulatorProcess = spawn(
    firebasePath,
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', configPath],
    {
      cwd: workingDirectory,
      // In its own process group the CLI gets one interrupt, from the cleanup. A second one would orphan Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: workingDirectory,
        DOSTIKA_BASE_PORT: String(basePort),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // Every function process compiles the same modules. Node 20 ignores this.
        NODE_COMPILE_CACHE: path.join(PROJECT_ROOT, 'node_modules/.cache/node'),
        JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JAVA_OPTIONS.join(' '),
      },
    },
  );
  const exitPromise = once(emulatorProcess, 'exit');
  addCleanup(async () => {
    if (!emulatorProcess.killed) {
      emulatorProcess.kill('SIGINT');
    }
    await exitPromise;
    rmSync(configPath, { force: true });
    rmSync(workingDirectory, { recursive: true, force: true });
  });
  await waitUntilReady(emulatorProcess);
}
