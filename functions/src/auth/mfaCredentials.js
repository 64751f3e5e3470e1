import { TOTP_CODE_LENGTH } from '@dostika/domain/schemas';
import { Secret, TOTP } from 'otpauth';

import { generateReadableCode, normalizeCode } from '../security/accessCodes.js';

const RECOVERY_CODE_COUNT = 8;

export function generateTotpSecret() {
  return new Secret({ size: 20 }).base32;
}

export function createMfaCredential(secretCipher, totpSecret) {
  return {
    encryptedTotpSecret: secretCipher.encryptSecret(totpSecret),
    lastUsedTimeStep: 0,
    failedAttemptCount: 0,
    lockExpiresAt: null,
    recoveryCodeHashes: [],
    hasSavedRecoveryCodes: false,
  };
}

export function createEnrolmentUri(totpSecret, email) {
  return new TOTP({ issuer: 'Dostika', label: email, digits: TOTP_CODE_LENGTH, secret: totpSecret }).toString();
}

/** Returns the time step that produced `code`, allowing one step of clock drift, or null when none did. */
export function findTotpTimeStep(totpSecret, code, now) {
  const totp = new TOTP({ digits: TOTP_CODE_LENGTH, secret: totpSecret });
  const stepOffset = totp.validate({ token: code, timestamp: now, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp: now }) + stepOffset;
}

export function generateRecoveryCodes() {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () => generateReadableCode(2, 5));
}

export function hashRecoveryCode(secretCipher, recoveryCode) {
  return secretCipher.hashSecret(normalizeCode(recoveryCode));
}
