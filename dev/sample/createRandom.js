const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator seeded from the text `seed`, so that the sample is the same on every run. */
export function createRandom(seed) {
  let state = [...seed].reduce((hash, character) => ((hash + character.charCodeAt(0)) * MULTIPLIER) % MODULUS, 1);

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    pickWeightedItem(items, getWeight) {
      let remainingWeight = getFraction() * items.reduce((sum, item) => sum + getWeight(item), 0);
      for (const item of items) {
        remainingWeight -= getWeight(item);
        if (remainingWeight < 0) return item;
      }
      throw new RangeError('getWeight returned no positive weight for items');
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
