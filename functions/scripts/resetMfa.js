import { findAccount } from '../src/administration/invitations.js';
import { resetMfa } from '../src/administration/resetUserMfa.js';
import { findMember } from '../src/auth/sessions.js';
import { runOperatorCommand } from './runOperatorCommand.js';

await runOperatorCommand(['email'], async ({ email }, services) => {
  const account = await findAccount(services, email);
  if (!account?.hasMembership) {
    throw new Error(`No workspace member has the address ${email}`);
  }
  const { workspaceRef } = await findMember(services.firestore, account.userId);
  return `Reset code for ${email}, valid for 7 days: ${await resetMfa({ ...services, workspaceRef }, account.userId)}`;
});
