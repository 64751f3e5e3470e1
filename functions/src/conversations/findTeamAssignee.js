import { isAvailableUser, pickTeamAssignee } from '@dostika/domain/conversationRules';

import { decodeRequiredSnapshot, getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { countOpenConversations } from './openConversations.js';

async function loadCandidate(workspaceRef, userId) {
  const user = await getDocument(getUserRef(workspaceRef, userId));
  return user && isAvailableUser(user)
    ? { ...user, openConversationCount: await countOpenConversations(workspaceRef, userId) }
    : null;
}

export async function findTeamAssignee(workspaceRef, teamId, excludedUserId) {
  const team = decodeRequiredSnapshot(await workspaceRef.collection('teams').doc(teamId).get());
  const candidateIds = team.memberIds.filter((memberId) => memberId !== excludedUserId);
  const candidates = await Promise.all(candidateIds.map((id) => loadCandidate(workspaceRef, id)));
  const assignee = pickTeamAssignee(candidates.filter(Boolean));
  if (!assignee) {
    throw new OperationError('no-available-member', `Team ${teamId} has no other member with availability available`);
  }
  return assignee;
}
