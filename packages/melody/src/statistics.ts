/** Returns the value below which `fraction` of `values` lie, or NaN if there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(fraction * sorted.length))] ?? NaN;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function getMean(values: ArrayLike<number>): number {
  return getSum(values) / values.length;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rises from 0 to 1 with the magnitude of `value`, and is one half at `halfValue`. */
export function getSaturation(value: number, halfValue: number): number {
  return (value * value) / (value * value + halfValue * halfValue);
}

/** Returns the sum of the values before each index, and then the total. */
export function getPrefixSums(values: ArrayLike<number>): Float64Array {
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) sums[index + 1] = sums[index] + values[index];
  return sums;
}

/** Turns costs, which are negative log odds, into probabilities that sum to 1. */
export function getSoftmin(costs: number[]): number[] {
  const minCost = Math.min(...costs);
  const odds = costs.map((cost) => Math.exp(minCost - cost));
  const total = getSum(odds);
  return odds.map((value) => value / total);
}
