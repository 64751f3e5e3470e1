import { OperationError } from '../operations/OperationError.js';
import { queryInvitations } from './invitations.js';

/** An invitation reserves its extension. `holderRef` is the user or invitation that may already have it. */
export async function assertExtensionFree(transaction, workspaceRef, { extension, holderRef }) {
  if (extension === '') {
    return;
  }
  const results = await Promise.all(
    [workspaceRef.collection('users'), queryInvitations(workspaceRef)].map((query) =>
      transaction.get(query.where('extension', '==', extension)),
    ),
  );
  const otherHolder = results.flatMap(({ docs }) => docs).find(({ ref }) => !ref.isEqual(holderRef));
  if (otherHolder) {
    throw new OperationError('extension-in-use', `extension ${extension} belongs to ${otherHolder.ref.path}`, {
      field: 'extension',
      userName: otherHolder.get('name') ?? otherHolder.get('email'),
    });
  }
}

/** Reads the admins in the transaction, so that two of them cannot remove each other at the same moment. */
export async function assertNotLastAdmin(transaction, workspaceRef, user) {
  if (user.role !== 'admin' || user.status !== 'active') {
    return;
  }
  const admins = await transaction.get(
    workspaceRef.collection('users').where('role', '==', 'admin').where('status', '==', 'active').limit(2),
  );
  if (admins.size < 2) {
    throw new OperationError('last-admin', `User ${user.id} is the only active admin`);
  }
}

export function assertAssignable({ id, status }) {
  if (status !== 'active') {
    throw new OperationError('assignee-deactivated', `User ${id} has status ${status}`);
  }
}
