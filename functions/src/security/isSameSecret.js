import { createHash, timingSafeEqual } from 'node:crypto';

function computeDigest(value) {
  return createHash('sha256').update(value).digest();
}

/** Compares in constant time. `received` is untrusted and may have any type. */
export function isSameSecret(received, expected) {
  return typeof received === 'string' && timingSafeEqual(computeDigest(received), computeDigest(expected));
}
