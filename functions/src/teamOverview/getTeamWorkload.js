import * as z from 'zod/mini';

import { decodeSnapshot } from '../database/documents.js';

/** The size of the unassigned queue, its longest wait, and the count of assigned conversations. */
export const getTeamWorkload = {
  minimumRole: 'supervisor',
  inputSchema: z.strictObject({}),

  async handleRequest(input, { workspaceRef }) {
    const conversationsRef = workspaceRef.collection('conversations');
    const queueQuery = conversationsRef.where('status', '==', 'unassigned');
    const [queueSize, assignedSize, oldestPage] = await Promise.all([
      queueQuery.count().get(),
      conversationsRef.where('status', '==', 'assigned').count().get(),
      // This order shares the index of the Inbox's "Longest waiting".
      queueQuery
        .orderBy('isAwaitingReply', 'desc')
        .orderBy('slaStartedAt')
        .orderBy('lastMessageAt', 'desc')
        .limit(1)
        .get(),
    ]);
    const [oldest] = oldestPage.docs.map(decodeSnapshot);

    return {
      queueCount: queueSize.data().count,
      longestWait: oldest?.isAwaitingReply ? { conversationId: oldest.id, startedAt: oldest.slaStartedAt } : null,
      assignedCount: assignedSize.data().count,
    };
  },
};
