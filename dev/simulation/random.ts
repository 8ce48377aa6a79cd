/** Returns a generator of repeatable numbers in [0, 1): the Park–Miller generator. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435_761) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
