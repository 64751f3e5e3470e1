import pMap from 'p-map';
import * as z from 'zod/mini';

import { countOpenConversations } from '../conversations/openConversations.js';
import { decodeSnapshot } from '../database/documents.js';

const COUNT_CONCURRENCY = 25;

async function countByActiveUser(workspaceRef) {
  const { docs } = await workspaceRef.collection('users').where('status', '==', 'active').select().get();
  const entries = await pMap(docs, async ({ id }) => [id, await countOpenConversations(workspaceRef, id)], {
    concurrency: COUNT_CONCURRENCY,
  });
  return Object.fromEntries(entries);
}

/** The size of the unassigned queue, its longest wait, and each active user's open conversations. */
export const getTeamWorkload = {
  minimumRole: 'supervisor',
  inputSchema: z.strictObject({}),

  async handleRequest(input, { workspaceRef }) {
    const queueQuery = workspaceRef.collection('conversations').where('status', '==', 'unassigned');
    const [queueSize, oldestPage, openCountsByUserId] = await Promise.all([
      queueQuery.count().get(),
      // This order shares the index of the Inbox's "Longest waiting".
      queueQuery
        .orderBy('isAwaitingReply', 'desc')
        .orderBy('slaStartedAt')
        .orderBy('lastMessageAt', 'desc')
        .limit(1)
        .get(),
      countByActiveUser(workspaceRef),
    ]);
    const [oldest] = oldestPage.docs.map(decodeSnapshot);

    return {
      queueCount: queueSize.data().count,
      longestWait: oldest?.isAwaitingReply ? { conversationId: oldest.id, startedAt: oldest.slaStartedAt } : null,
      openCountsByUserId,
    };
  },
};
