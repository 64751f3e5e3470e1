import { hasMinimumRole } from '@dostika/domain/roles';

import { authenticateMember } from '../auth/sessions.js';
import { OperationError } from './OperationError.js';
import { OPERATIONS_BY_NAME } from './operationTable.js';

const MAX_INPUT_BYTES = 2 * 1024 * 1024;

// Zod checks every element of an array before its length.
function assertInputSize(input) {
  const byteCount = Buffer.byteLength(JSON.stringify(input));
  if (byteCount > MAX_INPUT_BYTES) {
    throw new OperationError('invalid-input', `Invalid input: ${byteCount} bytes exceed ${MAX_INPUT_BYTES}`, {
      field: 'input',
    });
  }
}

function parseInput(inputSchema, input) {
  assertInputSize(input);
  const result = inputSchema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  const field = path.join('.') || 'input';
  throw new OperationError('invalid-input', `Invalid ${field}: ${issue.message} (${issue.code})`, { field });
}

async function authorizeRequest(services, operation, caller) {
  if (operation.isPublic) {
    return services;
  }
  if (!caller) {
    throw new OperationError('not-signed-in', 'The request has no ID token');
  }
  if (operation.isSignInStep) {
    return { ...services, caller };
  }
  const { user, workspaceRef } = await authenticateMember(services, caller);
  if (!hasMinimumRole(user.role, operation.minimumRole)) {
    throw new OperationError('insufficient-role', `Role ${user.role} is below minimumRole ${operation.minimumRole}`);
  }
  return { ...services, user, workspaceRef };
}

/**
 * Authenticates, validates and runs `{ operationName, input }`.
 * An operation is `{ minimumRole, inputSchema, handleRequest(input, context) }`, where `context` holds the services,
 * `user` and `workspaceRef`. One with `isSignInStep` instead of `minimumRole` gets the token as `caller`, and one with
 * `isPublic` needs no token.
 */
export async function dispatchOperation(services, { auth: caller, data }) {
  const operation = OPERATIONS_BY_NAME.get(data?.operationName);
  if (!operation) {
    throw new OperationError('invalid-input', 'Invalid operationName: no such operation', { field: 'operationName' });
  }
  const context = await authorizeRequest(services, operation, caller);
  const result = await operation.handleRequest(parseInput(operation.inputSchema, data.input ?? {}), context);
  return result ?? {};
}
