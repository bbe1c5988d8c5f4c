import { checkBarCount } from '../score-limits';
import {
  COMMON_TIME,
  findMainMeter,
  findSequenceEnd,
  getBarLength,
  type Meter,
  POSITION_TOLERANCE,
  type Sequence,
  type SequencePart,
} from '../sequence';

export interface MeterChange {
  start: number;
  meter: Meter;
}

/** Pickup lengths are tried in sixteenth notes. */
const STEPS_PER_QUARTER = 4;
/** How much stronger than the file's own downbeat another position must be to replace it. */
const MIN_DOWNBEAT_RATIO = 2.5;

export function layOutBars(
  meterChanges: MeterChange[],
  parts: SequencePart[],
): Pick<Sequence, 'barStarts' | 'meter'> {
  const end = findSequenceEnd(parts);
  const sections = [{ start: 0, meter: COMMON_TIME }, ...meterChanges];
  const barStarts: number[] = [];
  const barMeters: Meter[] = [];
  for (const [index, { start, meter }] of sections.entries()) {
    const sectionEnd = Math.min(end, sections[index + 1]?.start ?? end);
    if (sectionEnd <= start) continue;
    const barLength = getBarLength(meter);
    let barStart = start === 0 ? estimatePickupLength(parts, barLength, sectionEnd) : start;
    for (; barStart < sectionEnd - POSITION_TOLERANCE; barStart += barLength) {
      barStarts.push(barStart);
      barMeters.push(meter);
      checkBarCount(barStarts.length);
    }
  }
  return { barStarts, meter: findMainMeter(barMeters) };
}

/**
 * MIDI has no pickup bar, and many files put a pickup at tick 0. The true downbeat is the position
 * in the bar at which long notes and chords start.
 */
function estimatePickupLength(parts: SequencePart[], barLength: number, end: number): number {
  // A file that opens with a rest has already padded its pickup to a full bar.
  if (!parts.some(({ notes }) => notes[0].start < 1 / STEPS_PER_QUARTER)) return 0;
  const stepCount = Math.ceil(barLength * STEPS_PER_QUARTER);
  const weights = new Array<number>(stepCount).fill(0);
  for (const { notes } of parts) {
    for (const { start, length } of notes) {
      if (start < end) weights[Math.round(start * STEPS_PER_QUARTER) % stepCount] += length;
    }
  }
  const maxWeight = Math.max(...weights);
  const isShifted = maxWeight > MIN_DOWNBEAT_RATIO * weights[0];
  return isShifted ? weights.indexOf(maxWeight) / STEPS_PER_QUARTER : 0;
}
