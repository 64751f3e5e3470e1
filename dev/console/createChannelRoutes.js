import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLiveChatEmbedCode } from '@dostika/domain/liveChatEmbed';
import express from 'express';

import { pollMailbox } from '../../functions/src/channels/email/pollMailboxes.js';
import { getWorkspaceRef } from '../../functions/src/database/references.js';
import { composeMail } from '../fakes/mail/composeMail.js';

const SHOP_PAGE_URL = new URL('shop.html', import.meta.url);
const POLL_RETRY_MS = 200;
const MAX_POLL_ATTEMPTS = 25;

/** Lets the console write as a customer on Facebook, Instagram, email and live chat. */
export function createChannelRoutes({ urls, services, demoData, fakeMeta, fakeAi }) {
  const router = express.Router();
  const findChannel = (channelType) => demoData.channels.find(({ type }) => type === channelType);

  async function receiveMail(bytes, response) {
    const { id: channelId, externalAccountId } = findChannel('email');
    const context = { ...services, workspaceRef: getWorkspaceRef(services.firestore, demoData.workspaceId), channelId };
    services.gateways.mail.controls.addMail(externalAccountId, bytes);
    // The schedule's own poll may hold the lease.
    for (let attemptCount = 1; attemptCount < MAX_POLL_ATTEMPTS && !(await pollMailbox(context)); attemptCount += 1) {
      await sleep(POLL_RETRY_MS);
    }
    response.json({});
  }

  router.post('/api/emails', express.raw({ type: () => true, limit: '25mb' }), ({ body }, response) =>
    body?.length > 0 ? receiveMail(body, response) : response.status(400).json({ error: 'The body must be a mail' }),
  );
  router.use(express.json());

  router.post('/api/composed-emails', async ({ body: { from, subject, text, html, inReplyTo } }, response) => {
    const to = findChannel('email').externalAccountId;
    await receiveMail(await composeMail({ from, to, subject, text, html, inReplyTo }), response);
  });

  router.post('/api/messenger-messages', async ({ body: { channelType, ...item } }, response) => {
    await fakeMeta.sendMessengerItem(findChannel(channelType), item);
    response.json({});
  });

  router.post('/api/comments', async ({ body: { channelType, ...comment } }, response) => {
    await fakeMeta.postComment(findChannel(channelType), comment);
    response.json({});
  });

  router.post('/api/ai-answers', (request, response) => {
    fakeAi.queueAnswer(request.body);
    response.json({});
  });

  router.get('/api/ai-requests', (request, response) => response.json(fakeAi.getRequests()));

  router.get('/shop', (request, response) => {
    const embedCode = createLiveChatEmbedCode(
      urls.functionsUrl,
      request.query.site ?? findChannel('livechat').externalAccountId,
    );
    response.send(readFileSync(SHOP_PAGE_URL, 'utf8').replace('</body>', `${embedCode}</body>`));
  });

  return router;
}
