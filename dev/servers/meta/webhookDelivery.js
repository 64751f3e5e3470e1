import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const REDELIVERY_DELAYS_MS = [0, 100, 500, 2000];

// Meta escapes every non-ASCII character and signs the escaped bytes.
function serializePayload(payload) {
  return JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Posts a signed webhook once and returns the HTTP status. */
export async function postWebhook({ webhookUrl, appSecret }, payload) {
  const body = serializePayload(payload);
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  const response = await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

/** Redelivers on any status other than 200, as Meta does. */
export async function deliverWebhook(target, payload) {
  let status = await postWebhook(target, payload);
  for (const delayMs of REDELIVERY_DELAYS_MS) {
    if (status === 200) {
      break;
    }
    await sleep(delayMs);
    status = await postWebhook(target, payload);
  }
  if (status !== 200) {
    throw new Error(`The webhook at ${target.webhookUrl} answered with status ${status}`);
  }
}
