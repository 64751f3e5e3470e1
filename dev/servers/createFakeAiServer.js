import express from 'express';

import { FAKE_AI_KEY } from '../environment.js';

const EXCERPT_LENGTH = 80;

function createDefaultAnswer(messages) {
  if (messages[0].content.startsWith('Translate')) {
    return { text: `[Translated] ${JSON.parse(messages.at(-1).content).text}` };
  }
  const excerpt = [...messages.at(-1).content].slice(0, EXCERPT_LENGTH).join('');
  return { text: `Thanks for asking about “${excerpt}”. Orders ship within two working days.` };
}

/** Speaks the chat-completions protocol and runs no model. */
export function createFakeAiServer() {
  const requests = [];
  const queuedAnswers = [];
  const app = express().use(express.json({ limit: '1mb' }));

  app.post('/v1/chat/completions', (request, response) => {
    const { model, messages } = request.body;
    if (request.get('Authorization') !== `Bearer ${FAKE_AI_KEY}`) {
      response.status(401).json({ error: { message: 'Invalid API key' } });
      return;
    }
    if (!model || !messages?.length) {
      response.status(400).json({ error: { message: 'Expected model and messages' } });
      return;
    }
    requests.push(request.body);
    const { text, httpStatus = 200, finishReason = 'stop' } = queuedAnswers.shift() ?? createDefaultAnswer(messages);
    const choice = { index: 0, message: { role: 'assistant', content: text }, finish_reason: finishReason };
    response.status(httpStatus).json({ object: 'chat.completion', model, choices: [choice] });
  });

  return {
    app,
    getRequests: () => requests,
    /** `answer` is `{ text, finishReason? }` or `{ httpStatus }`, and serves the next request. */
    queueAnswer: (answer) => queuedAnswers.push(answer),
  };
}
