/** Returns an integer from `minimum` to `maximum`, both included. */
export type RandomInteger = (minimum: number, maximum: number) => number;

/** A linear congruential generator: the same `seed` gives the same sequence on every engine. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + Math.floor((state / 2 ** 32) * (maximum - minimum + 1));
  };
}
