import type { TempoChange } from './sequence';

/** A comfortable singing tempo, for notation that states none. */
export const DEFAULT_QUARTERS_PER_MINUTE = 100;

/** Converts a position in quarter notes to seconds. */
export type TempoMap = (position: number) => number;

export function createTempoMap(tempoChanges: TempoChange[]): TempoMap {
  const segments = [
    { start: 0, startSeconds: 0, quarterSeconds: 60 / DEFAULT_QUARTERS_PER_MINUTE },
  ];

  function convertToSeconds(position: number): number {
    let low = 0;
    let high = segments.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (segments[middle].start <= position) low = middle;
      else high = middle - 1;
    }
    const { start, startSeconds, quarterSeconds } = segments[low];
    return startSeconds + (position - start) * quarterSeconds;
  }

  for (const { start, quartersPerMinute } of tempoChanges) {
    if (!Number.isFinite(quartersPerMinute) || quartersPerMinute <= 0) continue;
    const startSeconds = convertToSeconds(start);
    segments.push({ start, startSeconds, quarterSeconds: 60 / quartersPerMinute });
  }
  return convertToSeconds;
}
