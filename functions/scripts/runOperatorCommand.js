import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

function parseRequiredOptions(optionNames) {
  const { values } = parseArgs({ options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }])) });
  const missingNames = optionNames.filter((name) => !values[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing options: ${missingNames.map((name) => `--${name}`).join(', ')}`);
  }
  return values;
}

/** Runs `main(options, services)` against `--project` with Application Default Credentials, and prints its result. */
export async function runOperatorCommand(optionNames, main) {
  try {
    const options = parseRequiredOptions(['project', ...optionNames]);
    const app = initializeApp({ projectId: options.project });
    process.stdout.write(
      `${await main(options, { firestore: getFirestore(app), auth: getAuth(app), getNow: Date.now })}\n`,
    );
  } catch (error) {
    console.error(
      error.issues?.map(({ path, message }) => `Invalid ${path.join('.')}: ${message}`).join('\n') ?? error.message,
    );
    process.exitCode = 1;
  }
}
