import { randomInt } from 'node:crypto';

import { TOTP_CODE_LENGTH } from '@dostika/domain/schemas';
import { Secret, TOTP } from 'otpauth';

const RECOVERY_CODE_COUNT = 8;
const RECOVERY_GROUP_LENGTH = 5;
// Omits the characters that are misread on paper: 0, O, 1, I and L.
const RECOVERY_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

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

function generateRecoveryGroup() {
  return Array.from(
    { length: RECOVERY_GROUP_LENGTH },
    () => RECOVERY_ALPHABET[randomInt(RECOVERY_ALPHABET.length)],
  ).join('');
}

export function generateRecoveryCodes() {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () => `${generateRecoveryGroup()}-${generateRecoveryGroup()}`);
}

/** Ignores case, spaces and hyphens. */
export function hashRecoveryCode(secretCipher, recoveryCode) {
  return secretCipher.hashSecret(recoveryCode.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
