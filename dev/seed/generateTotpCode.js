import { TOTP } from 'otpauth';

export function generateTotpCode(totpSecret, now = Date.now()) {
  return new TOTP({ secret: totpSecret }).generate({ timestamp: now });
}
