// A seeded pseudo-random generator, so that one seed always gives the same demo data.

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export function createRandom(seed) {
  let state = (Math.abs(seed * 7919) % (MODULUS - 1)) + 1;
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
