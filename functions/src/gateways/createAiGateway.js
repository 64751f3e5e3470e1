const DEFAULT_TIMEOUT_MS = 25000;

/** A client of the chat-completions endpoint at `baseUrl`, which the deployment chooses. */
export function createAiGateway({ baseUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    /** `messages` is `[{ role, content }]`. Returns the complete answer's text, and throws when there is none. */
    async completeChat(messages) {
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({ model, messages }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`The AI endpoint returned status ${response.status}`);
      }
      const { message, finish_reason: finishReason } = (await response.json()).choices?.[0] ?? {};
      const text = typeof message?.content === 'string' ? message.content.trim() : '';
      if (text === '' || ['length', 'content_filter'].includes(finishReason)) {
        throw new Error(`The AI endpoint returned ${text.length} characters with finish_reason ${finishReason}`);
      }
      return text;
    },
  };
}
