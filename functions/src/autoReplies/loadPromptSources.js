import { isAcceptedStatus } from '@dostika/domain/deliveryStatus';

import { listCustomerVisibleMessages } from '../conversations/customerVisibleMessages.js';
import { findRelatedArticles } from '../knowledgeBase/findRelatedArticles.js';

const HISTORY_LENGTH = 20;
const QUESTION_COUNT = 3;

/** Returns the recent `messages`, oldest first, and the customer's latest texts as `customerText`, newest first. */
export async function loadRecentMessages({ workspaceRef }, conversationId) {
  const history = await listCustomerVisibleMessages(workspaceRef, conversationId, HISTORY_LENGTH);
  const questions = history.filter(({ direction }) => direction === 'in').slice(0, QUESTION_COUNT);
  return {
    messages: history.filter(({ deliveryStatus }) => isAcceptedStatus(deliveryStatus)).reverse(),
    customerText: questions
      .flatMap(({ body, email }) => [body, email?.subject])
      .filter(Boolean)
      .join('\n'),
  };
}

/** Returns the `messages` and `articles` that buildAiPrompt takes. */
export async function loadPromptSources(context, conversationId) {
  const { messages, customerText } = await loadRecentMessages(context, conversationId);
  return { messages, articles: await findRelatedArticles(context, customerText) };
}
