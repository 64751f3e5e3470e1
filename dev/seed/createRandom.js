/** A seeded Lehmer generator, for data that must be the same on every run. */
export function createRandom(seed) {
  const modulus = 2147483647;
  let state = ((seed * 7919 + 104729) % (modulus - 1)) + 1;

  function getFraction() {
    state = (state * 48271) % modulus;
    return state / modulus;
  }

  function getInteger(exclusiveMaximum) {
    return Math.floor(getFraction() * exclusiveMaximum);
  }

  return { getFraction, getInteger, pickElement: (elements) => elements[getInteger(elements.length)] };
}
