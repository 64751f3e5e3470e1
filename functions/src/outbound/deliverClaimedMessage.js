import { findChannelProvider } from '../channels/channelProviders.js';
import { recordRefusedToken } from '../channels/setChannelStatus.js';
import { ProviderError } from '../gateways/ProviderError.js';

/** Calls the provider once. Returns `{ deliveryStatus, externalId?, failureReason?, isRetryable? }`. */
export async function deliverClaimedMessage(context, { channel, conversation, message }) {
  try {
    const { externalId } = await findChannelProvider(channel.type).sendMessage(context, {
      channel,
      conversation,
      message,
    });
    return { deliveryStatus: 'sent', externalId };
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    context.logger.warn(`Message ${message.id} has outcome ${error.outcome}: ${error.message}`);
    await recordRefusedToken(context.workspaceRef, channel.id, error);
    return { deliveryStatus: 'failed', failureReason: error.reason, isRetryable: error.outcome === 'retryable' };
  }
}
