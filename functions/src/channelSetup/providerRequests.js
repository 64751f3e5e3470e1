import { getChannelAccessToken } from '../channels/getChannelAccessToken.js';
import { recordRefusedToken } from '../channels/setChannelStatus.js';
import { ProviderError } from '../gateways/ProviderError.js';
import { OperationError } from '../operations/OperationError.js';

/** For `promise.catch`: converts a ProviderError to an OperationError that carries Meta's explanation. */
export function throwSetupError(error) {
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
      return throwSetupError(error);
    }
    await recordRefusedToken(context.workspaceRef, channel.id, error);
    throw new OperationError(error.reason, error.message);
  }
}
