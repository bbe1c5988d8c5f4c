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

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
