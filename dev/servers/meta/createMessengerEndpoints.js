import { randomUUID } from 'node:crypto';

import express from 'express';

import { createMessengerSendHandler } from './createMessengerSendHandler.js';
import { requireAccessToken, sendGraphError } from './graphResponses.js';
import { createCommentWebhook, createMessagingItem, createMessengerWebhook } from './messengerPayloads.js';

const POST_TEXT = 'The indigo throw is back. Handwoven in Buldan, in two sizes.';

function skipRouteUnless(isMatch) {
  return (request, response, next) => next(isMatch(request) ? undefined : 'route');
}

function createPostFields(request) {
  const imageUrl = `http://${request.get('Host')}/cdn/sample-image/post.png`;
  return request.query.fields.includes('caption')
    ? { caption: POST_TEXT, permalink: 'https://instagram.example/p/indigo', media_url: imageUrl }
    : { message: POST_TEXT, permalink_url: 'https://facebook.example/posts/indigo', full_picture: imageUrl };
}

/** Messenger and Instagram: the Send API, profiles, posts, comments and the CDN. */
export function createMessengerEndpoints(dependencies, findMedia) {
  const { deliverWebhook, takeFault } = dependencies;
  const channelsByAccountId = new Map();
  const namesBySenderId = new Map();
  const channelsByCommentId = new Map();
  const router = express.Router();

  function addRoute(method, path, isMatch, handleRequest) {
    router[method](path, skipRouteUnless(isMatch), requireAccessToken, handleRequest);
  }

  function handleProfileRequest({ params: { id }, query }, response) {
    const name = namesBySenderId.get(id);
    if (!name) {
      sendGraphError(response, { code: 230, message: 'User consent is required to access the profile' });
      return;
    }
    const [firstName, ...lastNames] = name.split(' ');
    response.json(
      query.fields.includes('first_name')
        ? { id, first_name: firstName, last_name: lastNames.join(' ') }
        : { id, name },
    );
  }

  // A fault for a comment is injected under the comment's id. Meta also reports the account's own reply.
  async function handleCommentRequest({ params: { id }, body }, response) {
    const { errorCode } = takeFault(id);
    if (errorCode) {
      sendGraphError(response, { code: errorCode });
      return;
    }
    const channel = channelsByCommentId.get(id);
    const replyId = randomUUID();
    if (channel && body.message) {
      await deliverWebhook(
        createCommentWebhook(channel, { id: replyId, authorId: channel.externalAccountId, body: body.message }),
      );
    }
    response.json(body.message ? { id: replyId } : { success: true });
  }

  router.get('/cdn/:mediaId/:fileName', ({ params }, response) => {
    const media = findMedia(params.mediaId);
    return media ? response.type(media.mime).send(media.bytes) : response.sendStatus(404);
  });
  addRoute(
    'post',
    '/:version/:accountId/messages',
    ({ body }) => body?.message,
    createMessengerSendHandler(dependencies, channelsByAccountId),
  );
  addRoute(
    'get',
    '/:version/:id',
    ({ query }) => /^(first_name|name,username)/.test(query.fields),
    handleProfileRequest,
  );
  addRoute(
    'get',
    '/:version/:id',
    ({ query }) => /permalink/.test(query.fields),
    (request, response) => response.json(createPostFields(request)),
  );
  addRoute(
    'post',
    '/:version/:id',
    ({ body }) => typeof (body?.is_hidden ?? body?.hide) === 'boolean',
    handleCommentRequest,
  );
  addRoute(
    'post',
    ['/:version/:id/comments', '/:version/:id/replies'],
    ({ body }) => body?.message,
    handleCommentRequest,
  );

  function addCustomer(channel, { senderId, name }) {
    channelsByAccountId.set(channel.pageId ?? channel.externalAccountId, channel);
    namesBySenderId.set(senderId, name);
  }

  return {
    router,
    controls: {
      /** Without a `name`, the customer's profile lookup fails. */
      addMessengerCustomer: addCustomer,

      sendMessengerItem(channel, item) {
        addCustomer(channel, item);
        return deliverWebhook(createMessengerWebhook(channel, { messaging: [createMessagingItem(channel, item)] }));
      },

      postComment(channel, { id = randomUUID(), ...comment }) {
        addCustomer(channel, { senderId: comment.authorId });
        channelsByCommentId.set(id, channel);
        return deliverWebhook(createCommentWebhook(channel, { id, ...comment }));
      },
    },
  };
}
