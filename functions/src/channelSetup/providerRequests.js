import { getChannelAccessToken } from '../channels/getChannelAccessToken.js';
import { setChannelStatus } from '../channels/setChannelStatus.js';
import { decodeRequiredSnapshot } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { ProviderError } from '../gateways/ProviderError.js';
import { OperationError } from '../operations/OperationError.js';

export async function getRequiredChannel({ workspaceRef }, channelId) {
  return decodeRequiredSnapshot(await getChannelRef(workspaceRef, channelId).get());
}

export async function getChannelOfType(context, channelId, type) {
  const channel = await getRequiredChannel(context, channelId);
  if (channel.type !== type) {
    throw new OperationError('invalid-input', `Channel ${channelId} has type ${channel.type}; expected ${type}`, {
      field: 'channelId',
    });
  }
  return channel;
}

/** For `promise.catch`: converts a ProviderError to an OperationError that carries Meta's explanation. */
export function throwOperationError(error) {
  if (!(error instanceof ProviderError)) {
    throw error;
  }
  throw error.outcome === 'rejected'
    ? new OperationError('meta-refused', error.message, { explanation: error.explanation ?? '' })
    : new OperationError('provider-unavailable', error.message);
}

/** Returns `sendRequests(accessToken)`. When Meta refuses the token, the channel gets the status `error`. */
export async function callWithChannelToken(context, channel, sendRequests) {
  if (channel.status === 'disconnected') {
    throw new OperationError('channel-disconnected', `Channel ${channel.id} has status ${channel.status}`);
  }
  try {
    return await sendRequests(await getChannelAccessToken(context, channel.id));
  } catch (error) {
    if (error.reason !== 'channel-unauthorized') {
      return throwOperationError(error);
    }
    await setChannelStatus(context.workspaceRef, channel.id, { status: 'error', errorReason: error.reason });
    throw new OperationError(error.reason, error.message);
  }
}
