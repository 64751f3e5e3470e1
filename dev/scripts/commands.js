import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import which from 'which';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const INTERRUPTED_EXIT_CODE = 130;

/** A failure whose message is all that the developer needs; it is printed without a stack trace. */
export class CommandError extends Error {}

export function findProgram(displayName, executableNames) {
  const programPath = executableNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!programPath) {
    throw new CommandError(`${displayName} is required, but "${executableNames[0]}" is not on PATH.`);
  }
  return programPath;
}

/** Runs `main({ addCleanup })`, then the cleanups in reverse order, also after an error or Ctrl-C. */
export async function runCommand(main) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE)));
  });
  const crash = once(process, 'uncaughtException').then(([error]) => Promise.reject(error));

  let exitCode;
  try {
    exitCode = await Promise.race([main({ addCleanup: (cleanup) => cleanups.push(cleanup) }), interruption, crash]);
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    exitCode = 1;
  }
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
  process.exit(exitCode ?? 0);
}

/** Runs a package's script, such as `expo/bin/cli`, and rejects unless it exits with 0. */
export async function runNodeScript(
  scriptName,
  scriptArguments,
  { cwd = PROJECT_ROOT, env, nodeFlags = [], addCleanup },
) {
  const scriptPath = createRequire(import.meta.url).resolve(scriptName);
  const child = spawn(process.execPath, [...nodeFlags, scriptPath, ...scriptArguments], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  addCleanup(() => child.kill());
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new CommandError(`${scriptName} exited with ${exitCode ?? signal}`);
  }
}

export function runExpo(expoArguments, { env, ...options }) {
  return runNodeScript('expo/bin/cli', expoArguments, {
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
