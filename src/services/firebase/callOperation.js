import { httpsCallable } from 'firebase/functions';

import { throwRequestError } from '../RequestError';

// Longer than the server's provider timeout, so that a slow send reports its outcome.
const TIMEOUT_MS = 30000;

export async function callOperation({ functions }, operationName, input = {}) {
  const runOperation = httpsCallable(functions, 'runOperation', { timeout: TIMEOUT_MS });
  // The callable client would encode an undefined field as null; JSON omits it.
  const request = JSON.parse(JSON.stringify({ operationName, input }));
  const response = await runOperation(request).catch(throwRequestError);
  return response.data;
}
