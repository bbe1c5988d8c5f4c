/** Pitch as a step function of time: entry `i` lasts from `starts[i]` to `starts[i + 1]` seconds. */
export interface Contour {
  pitches: Float32Array;
  starts: Float64Array;
}

/** Returns the duration of entries [start, end). */
export function getSpanSeconds({ starts }: Contour, start: number, end: number): number {
  return starts[end] - starts[start];
}

/** Returns the mean pitch over time of entries [start, end). */
export function getMeanPitch({ pitches, starts }: Contour, start: number, end: number): number {
  let sum = 0;
  for (let index = start; index < end; index++)
    sum += pitches[index] * (starts[index + 1] - starts[index]);
  return sum / (starts[end] - starts[start]);
}

/** Returns the last index in [low, high) whose value is at most `value`, or `low` if none is. */
export function findFloorIndex(
  sorted: Float64Array | Int32Array,
  value: number,
  low: number,
  high: number,
): number {
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] <= value) low = middle;
    else high = middle;
  }
  return low;
}
