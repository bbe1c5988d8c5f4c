export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextUniform: () => number;
  /** Normal with mean 0 and standard deviation 1. */
  nextNormal: () => number;
}

/** A small deterministic generator: a Weyl sequence through the MurmurHash3 finaliser. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed | 0;
  const nextUniform = (): number => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
  const nextNormal = (): number =>
    Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
  return { nextUniform, nextNormal };
}
