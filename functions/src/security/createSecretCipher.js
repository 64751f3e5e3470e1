import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

function deriveKey(encryptionKey, purpose) {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, KEY_BYTES));
}

export function createSecretCipher(encryptionKey) {
  if (encryptionKey.length < KEY_BYTES) {
    throw new RangeError(`encryptionKey has ${encryptionKey.length} characters; expected at least ${KEY_BYTES}`);
  }
  const cipherKey = deriveKey(encryptionKey, 'encryption');
  const hashKey = deriveKey(encryptionKey, 'hashing');

  return {
    encryptSecret(plaintext) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, cipherKey, iv, CIPHER_OPTIONS);
      const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return [iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url')).join('.');
    },

    decryptSecret(encryptedSecret) {
      const [iv, authTag, ciphertext] = encryptedSecret.split('.').map((part) => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv(ALGORITHM, cipherKey, iv, CIPHER_OPTIONS).setAuthTag(authTag);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
    },

    hashSecret(plaintext) {
      return createHmac('sha256', hashKey).update(plaintext).digest('base64url');
    },
  };
}
