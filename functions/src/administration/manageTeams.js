import { MAX_TEAM_COUNT, teamSchema } from '@dostika/domain/administrationSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { decodeRequiredSnapshot } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

async function assertTeamCount(workspaceRef, teamId) {
  const teams = await workspaceRef.collection('teams').select().get();
  if (teams.docs.filter(({ id }) => id !== teamId).length >= MAX_TEAM_COUNT) {
    throw new OperationError('too-many-teams', `Workspace ${workspaceRef.id} has ${teams.size} teams`, {
      limit: MAX_TEAM_COUNT,
    });
  }
}

/** The phone chooses `teamId`, so a repeated request does not create a second team. */
export const saveTeam = {
  minimumRole: 'admin',
  inputSchema: z.extend(teamSchema, { teamId: documentIdSchema }),

  async handleRequest({ teamId, name, memberIds }, { workspaceRef }) {
    await assertTeamCount(workspaceRef, teamId);
    const snapshots = await Promise.all(
      [...new Set(memberIds)].map((userId) => getUserRef(workspaceRef, userId).get()),
    );
    const members = snapshots.map(decodeRequiredSnapshot);
    await workspaceRef
      .collection('teams')
      .doc(teamId)
      .set({ name, memberIds: members.map(({ id }) => id) });
  },
};

export const deleteTeam = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ teamId: documentIdSchema }),

  async handleRequest({ teamId }, { workspaceRef }) {
    await workspaceRef.collection('teams').doc(teamId).delete();
  },
};
