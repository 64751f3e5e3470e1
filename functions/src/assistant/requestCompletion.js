import { commitWithRetry } from '../database/commitWithRetry.js';
import { OperationError } from '../operations/OperationError.js';
import { addRateLimitUse } from '../security/rateLimits.js';

const USER_RATE = { limit: 20, windowMs: 60000 };

/** Sends `chatMessages` to the AI endpoint within the caller's rate limit, and returns `{ text }`. */
export async function requestCompletion(context, chatMessages) {
  const { firestore, gateways, logger, user } = context;
  if (!gateways.ai) {
    throw new OperationError('no-ai-endpoint', 'AI_BASE_URL is not set');
  }
  const isWithinLimit = await commitWithRetry(firestore, (batch) =>
    addRateLimitUse(context, batch, ['assistant', user.id], USER_RATE),
  );
  if (!isWithinLimit) {
    throw new OperationError(
      'ai-rate-limited',
      `AI requests are limited to ${USER_RATE.limit} in ${USER_RATE.windowMs} ms`,
    );
  }
  try {
    return { text: await gateways.ai.completeChat(chatMessages) };
  } catch (error) {
    logger.warn(`The AI request of user ${user.id} failed: ${error.message}`);
    throw new OperationError('ai-failed', 'The AI endpoint returned no complete answer');
  }
}
