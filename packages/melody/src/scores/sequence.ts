/** What every format's reader produces. Positions and lengths are in quarter notes. */
export interface Sequence {
  parts: SequencePart[];
  /** In time order. Each lasts until the next; empty `pitchClasses` means "no chord". */
  chordChanges: ChordChange[];
  /** In time order. */
  tempoChanges: TempoChange[];
  barStarts: number[];
  meter: Meter;
}

/** One instrument or voice. */
export interface SequencePart {
  name: string;
  notes: SequenceNote[];
  /** How many of `notes` carry a sung syllable. */
  syllableCount: number;
}

export interface SequenceNote {
  start: number;
  length: number;
  pitch: number;
}

export interface ChordChange {
  start: number;
  pitchClasses: number[];
}

export interface TempoChange {
  start: number;
  quartersPerMinute: number;
}

export interface Meter {
  numerator: number;
  denominator: number;
}

export const COMMON_TIME: Meter = { numerator: 4, denominator: 4 };

/** Absorbs the rounding of tuplet lengths, in quarter notes. */
export const POSITION_TOLERANCE = 0.02;

export function getBarLength({ numerator, denominator }: Meter): number {
  return (4 * numerator) / denominator;
}

export function countBeatsPerBar({ numerator }: Meter): number {
  const isCompound = numerator > 3 && numerator % 3 === 0;
  return isCompound ? numerator / 3 : numerator;
}

/** Returns `undefined` for values that no time signature has, such as 0/0 or free time. */
export function createMeter(numerator: number, denominator: number): Meter | undefined {
  const isValid = [numerator, denominator].every(
    (value) => Number.isInteger(value) && value >= 1 && value <= 64,
  );
  return isValid ? { numerator, denominator } : undefined;
}

/** Returns the most frequent of `barMeters`, which has one entry for each bar. */
export function findMainMeter(barMeters: Meter[]): Meter {
  const barCounts = new Map<string, number>();
  let main = { meter: COMMON_TIME, barCount: 0 };
  for (const meter of barMeters) {
    const key = `${meter.numerator}/${meter.denominator}`;
    const barCount = (barCounts.get(key) ?? 0) + 1;
    barCounts.set(key, barCount);
    if (barCount > main.barCount) main = { meter, barCount };
  }
  return main.meter;
}

export function findSequenceEnd(parts: SequencePart[]): number {
  let end = 0;
  for (const { notes } of parts) {
    for (const note of notes) end = Math.max(end, note.start + note.length);
  }
  return end;
}
