import { parseWhatsappEntry } from '../../functions/src/channels/whatsapp/parseWhatsappEntry.js';
import { storeChannelMessage } from '../../functions/src/inbound/storeChannelMessage.js';
import { runJob } from '../../functions/src/jobs/runJob.js';
import { dispatchOperation } from '../../functions/src/operations/dispatchOperation.js';
import { createCustomerMessageValue, createWhatsappWebhook } from '../servers/meta/whatsappPayloads.js';

// These run the production handlers without the Functions emulator.

export function createSessionCaller({ id, workspaceId, role, sessionVersion }) {
  return { uid: id, token: { workspaceId, role, sessionVersion, firebase: { sign_in_provider: 'custom' } } };
}

export function runOperationInProcess(services, member, operationName, input = {}) {
  return dispatchOperation(services, { auth: createSessionCaller(member), data: { operationName, input } });
}

/** Runs a workspace's jobs, oldest first, and those that they add. Rejects with the first handler error. */
export async function runPendingJobs(services, workspaceRef) {
  const errors = [];
  const logger = { ...services.logger, error: (message, error) => errors.push(error) };
  const query = services.firestore.collection('jobs').where('workspaceId', '==', workspaceRef.id);

  for (let jobs = await query.get(); !jobs.empty; jobs = await query.get()) {
    for (const { id } of jobs.docs.sort((first, second) => first.createTime - second.createTime)) {
      await runJob({ ...services, logger }, id);
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}

/** Stores a customer's WhatsApp message and returns `{ conversationId, messageId }`. */
export function storeWhatsappMessage(services, { workspaceRef, channel }, message) {
  const webhook = createWhatsappWebhook(channel, [createCustomerMessageValue(message)]);
  const [event] = parseWhatsappEntry(webhook.entry[0], services.getNow());
  return storeChannelMessage({ ...services, workspaceRef, channelId: channel.id }, event);
}
