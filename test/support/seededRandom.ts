/** A small deterministic generator (mulberry32), so that a failing run can be repeated from its seed. */
export function createSeededRandom(seed) {
  let state = seed;

  function nextFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const pickInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (probability = 0.5) => nextFraction() < probability,
  };
}
