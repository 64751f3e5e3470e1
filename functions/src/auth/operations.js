export { confirmRecoveryCodes } from './confirmRecoveryCodes.js';
export { getSignInState } from './getSignInState.js';
export { verifyRecoveryCode } from './verifyRecoveryCode.js';
export { verifyTotpCode } from './verifyTotpCode.js';
