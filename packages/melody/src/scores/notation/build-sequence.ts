import { checkBarCount, checkNoteCount } from '../score-limits';
import {
  findMainMeter,
  getBarLength,
  POSITION_TOLERANCE,
  type Sequence,
  type SequenceNote,
  type SequencePart,
} from '../sequence';
import { DEFAULT_QUARTERS_PER_MINUTE } from '../tempo-map';
import { unrollRepeats } from './unroll-repeats';
import type { WrittenBar, WrittenPart } from './written-bar';

interface PlayedBar {
  bar: WrittenBar;
  writtenIndex: number;
  start: number;
}

/** Plays written parts through: repeats are unrolled, and tied notes are joined. */
export function buildSequence(parts: WrittenPart[]): Sequence {
  const bars = restateTempos(mergeParts(parts));
  let position = 0;
  let eventCount = 0;
  const playedBars = unrollRepeats(bars).map((writtenIndex) => {
    const bar = bars[writtenIndex];
    const start = position;
    position += bar.length;
    eventCount += Math.max(bar.notes.length, bar.chordChanges.length, bar.tempoChanges.length);
    return { bar, writtenIndex, start };
  });
  checkNoteCount(eventCount);

  return {
    parts: parts.flatMap((part) => playPart(part, playedBars)),
    chordChanges: playedBars.flatMap(({ bar, start }) => shiftEvents(bar.chordChanges, start)),
    tempoChanges: playedBars.flatMap(({ bar, start }) => shiftEvents(bar.tempoChanges, start)),
    barStarts: listDownbeats(playedBars),
    meter: findMainMeter(bars.map((bar) => bar.meter)),
  };
}

/** Combines the parts bar by bar, since a direction printed over one part applies to all. */
function mergeParts(parts: WrittenPart[]): WrittenBar[] {
  const stacks: WrittenBar[][] = [];
  for (const { bars } of parts) {
    checkBarCount(bars.length);
    bars.forEach((bar, index) => (stacks[index] ??= []).push(bar));
  }
  return stacks.map((stack) => ({
    ...stack[0],
    length: stack.reduce((length, bar) => Math.max(length, bar.length), 0),
    notes: stack.flatMap((bar) => bar.notes),
    chordChanges: stack.flatMap((bar) =>
      bar.chordChanges.map((change) => ({ ...change, start: Math.min(change.start, bar.length) })),
    ),
    tempoChanges: stack.flatMap((bar) => bar.tempoChanges),
    marks: stack.flatMap((bar) => bar.marks),
  }));
}

/** Starts each bar with the tempo in force on the page, so that a jump back restores it. */
function restateTempos(bars: WrittenBar[]): WrittenBar[] {
  // A tempo mark often stands over the first full bar, and covers the pickup too.
  const [openingTempo] = bars.slice(0, 2).flatMap((bar) => bar.tempoChanges);
  let quartersPerMinute = openingTempo?.quartersPerMinute ?? DEFAULT_QUARTERS_PER_MINUTE;
  return bars.map((bar) => {
    const tempoChanges = [{ start: 0, quartersPerMinute }, ...bar.tempoChanges];
    ({ quartersPerMinute } = tempoChanges[tempoChanges.length - 1]);
    return { ...bar, tempoChanges };
  });
}

function shiftEvents<Event extends { start: number }>(events: Event[], offset: number): Event[] {
  return events
    .map((event) => ({ ...event, start: event.start + offset }))
    .sort((first, second) => first.start - second.start);
}

/** Returns one sequence part for each staff of `part`. */
function playPart({ name, bars }: WrittenPart, playedBars: PlayedBar[]): SequencePart[] {
  const staves = new Map<string, SequencePart>();
  const latestNotes = new Map<string, SequenceNote>();
  for (const playedBar of playedBars) {
    for (const note of shiftEvents(bars[playedBar.writtenIndex]?.notes ?? [], playedBar.start)) {
      const key = `${note.staff}:${note.pitch}`;
      const previous = latestNotes.get(key);
      if (note.isTiedToPrevious && previous && isAdjacent(previous, note)) {
        previous.length += note.length;
        continue;
      }
      const staff = staves.get(note.staff) ?? { name, notes: [], syllableCount: 0 };
      staff.notes.push(note);
      if (note.hasSyllable) staff.syllableCount++;
      staves.set(note.staff, staff);
      latestNotes.set(key, note);
    }
  }
  return [...staves.values()];
}

function isAdjacent(earlier: SequenceNote, later: SequenceNote): boolean {
  return Math.abs(earlier.start + earlier.length - later.start) < POSITION_TOLERANCE;
}

/** Skips a pickup, and the second half of a bar that a repeat sign or a line break divides. */
function listDownbeats(playedBars: PlayedBar[]): number[] {
  const downbeats: number[] = [];
  for (const { bar, writtenIndex, start } of playedBars) {
    const fullLength = getBarLength(bar.meter);
    const isShort = bar.length < fullLength - POSITION_TOLERANCE;
    const isPickup = writtenIndex === 0 && isShort && playedBars.length > 1;
    const lengthSinceDownbeat = start + bar.length - (downbeats.at(-1) ?? -Infinity);
    const completesBar = lengthSinceDownbeat < fullLength + POSITION_TOLERANCE;
    if (bar.length > 0 && !isPickup && !completesBar) downbeats.push(start);
  }
  return downbeats;
}
