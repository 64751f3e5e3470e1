import { pickTeamAssignee } from '@dostika/domain/conversationRules';

import { decodeRequiredSnapshot, getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { countOpenConversations } from './countOpenConversations.js';

async function loadCandidate(workspaceRef, userId) {
  const [user, openConversationCount] = await Promise.all([
    getDocument(getUserRef(workspaceRef, userId)),
    countOpenConversations(workspaceRef, userId),
  ]);
  return { ...user, openConversationCount };
}

export async function findTeamAssignee(workspaceRef, teamId, excludedUserId) {
  const team = decodeRequiredSnapshot(await workspaceRef.collection('teams').doc(teamId).get());
  const candidateIds = team.memberIds.filter((memberId) => memberId !== excludedUserId);
  const assignee = pickTeamAssignee(await Promise.all(candidateIds.map((id) => loadCandidate(workspaceRef, id))));
  if (!assignee) {
    throw new OperationError('no-available-member', `Team ${teamId} has no other member with availability available`);
  }
  return assignee;
}
