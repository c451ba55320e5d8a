export interface RandomSource {
  /** Uniform between `minimum` and `maximum`. */
  drawUniform(minimum: number, maximum: number): number;
  /** Normal with a mean of 0. */
  drawNormal(standardDeviation: number): number;
}

/** Mulberry32: the same seed gives the same sequence on every engine. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed >>> 0;

  function drawFraction(): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    drawUniform: (minimum, maximum) => minimum + (maximum - minimum) * drawFraction(),
    drawNormal: (standardDeviation) =>
      standardDeviation === 0
        ? 0
        : standardDeviation *
          Math.sqrt(-2 * Math.log(1 - drawFraction())) *
          Math.cos(2 * Math.PI * drawFraction()),
  };
}
