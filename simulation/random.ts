import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Every choice of a simulation comes from here, so that its seed repeats the run. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first values of adjacent seeds are almost equal.
  generator.unsafeJump();

  /** Both bounds are inclusive. */
  function pickInteger(min, max) {
    return unsafeUniformIntDistribution(min, max, generator);
  }

  function pickItem(items) {
    return items[pickInteger(0, items.length - 1)];
  }

  function pickWeighted(items, getWeight) {
    const weights = items.map(getWeight);
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    let remainder = (pickInteger(0, 999_999) / 1_000_000) * totalWeight;
    return items.find((_item, index) => (remainder -= weights[index]) < 0);
  }

  function generateId() {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      pickInteger(0, 15).toString(16),
    );
  }

  return { pickInteger, pickItem, pickWeighted, generateId };
}
