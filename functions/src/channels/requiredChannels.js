import { decodeRequiredSnapshot } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

export async function getRequiredChannel({ workspaceRef }, channelId) {
  return decodeRequiredSnapshot(await getChannelRef(workspaceRef, channelId).get());
}

export function assertChannelType({ id, type }, expectedType) {
  if (type !== expectedType) {
    throw new OperationError('invalid-input', `Channel ${id} has type ${type}; expected ${expectedType}`, {
      field: 'channelId',
    });
  }
}

export async function getChannelOfType(context, channelId, type) {
  const channel = await getRequiredChannel(context, channelId);
  assertChannelType(channel, type);
  return channel;
}
