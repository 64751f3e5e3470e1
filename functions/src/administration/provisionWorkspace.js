import { encodeFields } from '@dostika/domain/documentCodec';

import { addDefaultOutcomeCodes } from '../calls/outcomeCodes.js';
import { getWorkspaceRef } from '../database/references.js';
import { generateAccessCode } from '../security/accessCodes.js';
import { createCodeFields, findAccount, getInvitationRef, queryInvitations } from './invitations.js';

/**
 * Creates a workspace with its default outcome codes, unless it exists, and returns a new invitation code for its first
 * admin. That code replaces any earlier one. Once the workspace has a user, nothing changes and the result is null.
 */
export function provisionWorkspace(services, { id, adminEmail, ...settings }) {
  const workspaceRef = getWorkspaceRef(services.firestore, id);

  return services.firestore.runTransaction(async (transaction) => {
    const workspace = await transaction.get(workspaceRef);
    const users = await transaction.get(workspaceRef.collection('users').limit(1));
    const earlierInvitations = await transaction.get(queryInvitations(workspaceRef));
    if (!users.empty) {
      return null;
    }
    if ((await findAccount(services, adminEmail))?.hasMembership) {
      throw new Error(`adminEmail ${adminEmail} already belongs to another workspace`);
    }

    if (!workspace.exists) {
      transaction.create(workspaceRef, settings);
      addDefaultOutcomeCodes(transaction, { ...services, workspaceRef }, settings.defaultLanguage);
    }
    const code = generateAccessCode();
    const invitation = {
      workspaceId: id,
      email: adminEmail,
      role: 'admin',
      teamIds: [],
      extension: '',
      language: settings.defaultLanguage,
    };
    earlierInvitations.docs.forEach(({ ref }) => transaction.delete(ref));
    transaction.set(
      getInvitationRef(workspaceRef, adminEmail),
      encodeFields({ ...invitation, ...createCodeFields(code, services.getNow()) }),
    );
    return code;
  });
}
