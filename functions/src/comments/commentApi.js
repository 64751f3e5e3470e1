import { truncateText } from '@dostika/domain/truncateText';

import { getChannelAccessToken } from '../channels/getChannelAccessToken.js';
import { recordRefusedToken } from '../channels/setChannelStatus.js';
import { ProviderError } from '../gateways/ProviderError.js';
import { OperationError } from '../operations/OperationError.js';

const MAX_POST_TEXT_LENGTH = 300;
const APIS_BY_CHANNEL_TYPE = {
  facebook: { hiddenField: 'is_hidden', replyEdge: 'comments', postFields: 'message,permalink_url,full_picture' },
  instagram: { hiddenField: 'hide', replyEdge: 'replies', postFields: 'caption,permalink,media_url,thumbnail_url' },
};

async function sendRequest(context, { channelId }, request) {
  try {
    const accessToken = await getChannelAccessToken(context, channelId);
    return await context.gateways.graphApi.sendRequest({ accessToken, ...request });
  } catch (error) {
    await recordRefusedToken(context.workspaceRef, channelId, error);
    throw error;
  }
}

export function postHiddenState(context, comment, isHidden) {
  const body = { [APIS_BY_CHANNEL_TYPE[comment.channelType].hiddenField]: isHidden };
  return sendRequest(context, comment, { method: 'POST', pathSegments: [comment.externalId], body });
}

export function postPublicReply(context, comment, text) {
  const pathSegments = [comment.externalId, APIS_BY_CHANNEL_TYPE[comment.channelType].replyEdge];
  return sendRequest(context, comment, { method: 'POST', pathSegments, body: { message: text } });
}

/** Returns the `{ text, url, imageUrl }` of the post that `comment` is on. */
export async function fetchPost(context, comment) {
  const query = { fields: APIS_BY_CHANNEL_TYPE[comment.channelType].postFields };
  const post = await sendRequest(context, comment, { method: 'GET', pathSegments: [comment.postId], query });
  return {
    text: truncateText(post.message ?? post.caption ?? '', MAX_POST_TEXT_LENGTH),
    url: post.permalink_url ?? post.permalink ?? null,
    imageUrl: post.full_picture ?? post.thumbnail_url ?? post.media_url ?? null,
  };
}

export function throwAsOperationError(error) {
  throw error instanceof ProviderError ? new OperationError(error.reason, error.message) : error;
}
