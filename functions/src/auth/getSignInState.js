import * as z from 'zod/mini';

import { getMfaResetRef } from '../database/references.js';
import { createEnrolmentState } from './enrolment.js';
import { findMember, hasRecentPassword, hasSessionClaims, isCurrentSession } from './sessions.js';

export const getSignInState = {
  isSignInStep: true,
  inputSchema: z.strictObject({}),

  async handleRequest(input, context) {
    const { firestore, caller, getNow } = context;
    const member = await findMember(firestore, caller.uid);
    if (!member) {
      return { state: 'no-workspace' };
    }
    if (member.user.status !== 'active') {
      return { state: 'deactivated' };
    }
    if (hasSessionClaims(caller)) {
      return isCurrentSession(caller, member.user)
        ? { state: 'signed-in' }
        : { state: 'session-revoked', reason: member.user.revocationReason };
    }
    if (!hasRecentPassword(caller, getNow())) {
      return { state: 'password-required' };
    }
    if (member.user.mfaEnrolled) {
      return { state: 'totp-required' };
    }
    const reset = await getMfaResetRef(member.workspaceRef, member.user.id).get();
    return reset.exists ? { state: 'reset-code-required' } : createEnrolmentState(context, member);
  },
};
