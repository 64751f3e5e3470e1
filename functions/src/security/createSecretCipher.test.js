import { createSecretCipher } from './createSecretCipher.js';

const cipher = createSecretCipher('a'.repeat(32));

test('decrypts what it encrypted', () => {
  expect(cipher.decryptSecret(cipher.encryptSecret('şifre'))).toBe('şifre');
});

test('refuses a secret that was encrypted with another key', () => {
  const encryptedSecret = createSecretCipher('b'.repeat(32)).encryptSecret('secret');

  expect(() => cipher.decryptSecret(encryptedSecret)).toThrow('unable to authenticate data');
});

test('refuses a short key', () => {
  expect(() => createSecretCipher('short')).toThrow('encryptionKey has 5 characters');
});
