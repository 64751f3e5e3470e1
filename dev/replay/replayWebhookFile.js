import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { SAMPLE_MEDIA } from '../seed/media/sampleMedia.js';
import { postWebhook } from '../servers/meta/webhookDelivery.js';

const CHANNEL_TYPES_BY_OBJECT = { whatsapp_business_account: 'whatsapp', page: 'facebook', instagram: 'instagram' };
const MESSAGE_ID_KEYS = ['message_id', 'original_message_id', 'mid', 'mids', 'comment_id'];
const MESSAGE_PARENT_KEYS = ['messages', 'message_echoes', 'statuses', 'context', 'value'];
const URL_KEY_PATTERN = /url$|^(photo|video)$/;

function mapLeaves(value, rewriteLeaf, key, parentKey) {
  if (Array.isArray(value)) {
    return value.map((element) => mapLeaves(element, rewriteLeaf, key, parentKey));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([childKey, child]) => [childKey, mapLeaves(child, rewriteLeaf, childKey, key)]),
    );
  }
  return rewriteLeaf(value, key, parentKey);
}

// Saved payloads name other accounts, repeat message ids, are old and link to real hosts.
function rewritePayload(payload, { channel, metaUrl }) {
  const idSuffix = randomUUID();
  return mapLeaves(payload, (value, key, parentKey) => {
    if (key === 'phone_number_id') {
      return channel.externalAccountId;
    }
    if (key === 'id' && parentKey === 'entry') {
      return channel.businessAccountId ?? channel.externalAccountId;
    }
    if (MESSAGE_ID_KEYS.includes(key) || (key === 'id' && MESSAGE_PARENT_KEYS.includes(parentKey))) {
      return `${value}.${idSuffix}`;
    }
    if (key === 'id' && `sample-${parentKey}` in SAMPLE_MEDIA) {
      return `sample-${parentKey}`;
    }
    if (key === 'watermark' || (key === 'timestamp' && channel.type !== 'whatsapp')) {
      return Date.now();
    }
    if (['timestamp', 'time', 'created_time'].includes(key)) {
      return String(Math.floor(Date.now() / 1000));
    }
    return typeof value === 'string' && URL_KEY_PATTERN.test(key) ? `${metaUrl}/cdn/sample-image/sample.png` : value;
  });
}

/** Returns the webhook's HTTP status. */
export function replayWebhookFile({ urls, environment }, filePath) {
  const payload = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  const channel = environment.channels.find(({ type }) => type === CHANNEL_TYPES_BY_OBJECT[payload.object]);
  return postWebhook(
    { webhookUrl: `${urls.functionsUrl}/receiveMetaWebhook`, appSecret: environment.metaAppSecret },
    channel ? rewritePayload(payload, { channel, metaUrl: urls.metaUrl }) : payload,
  );
}
