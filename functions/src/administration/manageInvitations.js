import { encodeFields } from '@dostika/domain/documentCodec';
import { emailSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { decodeRequiredSnapshot, decodeSnapshot } from '../database/documents.js';
import { generateAccessCode } from '../security/accessCodes.js';
import { createCodeFields, getInvitationRef, queryInvitations, sendInvitationEmail } from './invitations.js';

const MAX_LISTED_INVITATIONS = 1000;

export const listInvitations = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({}),

  async handleRequest(input, { workspaceRef, secretCipher }) {
    const { docs } = await queryInvitations(workspaceRef).limit(MAX_LISTED_INVITATIONS).get();
    const invitations = docs.map(decodeSnapshot).map(({ email, role, validUntilAt, encryptedCode }) => ({
      email,
      role,
      validUntilAt,
      // The operator command has no encryption key, so its code cannot be shown again.
      code: encryptedCode ? secretCipher.decryptSecret(encryptedCode) : null,
    }));
    return { invitations: invitations.sort((first, second) => second.validUntilAt - first.validUntilAt) };
  },
};

/** Replaces the code with a new one that is valid for 7 days, and emails it. */
export const resendInvitation = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ email: emailSchema }),

  async handleRequest({ email }, context) {
    const invitationRef = getInvitationRef(context.workspaceRef, email);
    const invitation = decodeRequiredSnapshot(await invitationRef.get());
    const code = generateAccessCode();
    await invitationRef.update(
      encodeFields({
        ...createCodeFields(code, context.getNow()),
        encryptedCode: context.secretCipher.encryptSecret(code),
      }),
    );
    return { isEmailSent: await sendInvitationEmail(context, invitation, code) };
  },
};

export const revokeInvitation = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ email: emailSchema }),

  async handleRequest({ email }, { workspaceRef }) {
    await getInvitationRef(workspaceRef, email).delete();
  },
};
