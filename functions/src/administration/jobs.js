export { reassignOpenWork as userDeactivated } from './reassignOpenWork.js';
export { emailReplacedCode as invitationCodeReplaced } from './replaceInvitationCodes.js';
