import {
  type Chord,
  fitHarmony,
  getEndSeconds,
  type Note,
  type Score,
} from '@anouta/melody/scores';

/** How early or late a played note or chord may be, and still belong to its beat. */
export const TOLERANCE_SECONDS = 0.04;

/** No preview reaches further into a tune, and a later key change would mislead the harmony. */
const MAX_OPENING_SECONDS = 90;
const MAX_OPENING_NOTE_COUNT = 400;
/** Chords that cover less of the tune are stray notes of other parts, not a harmony. */
const MIN_HARMONIZED_SHARE = 0.6;
/** A score with a shorter bar, or without bar lines, is counted in `DEFAULT_BAR` instead. */
const MIN_BAR_SECONDS = 0.2;
const DEFAULT_BAR = { seconds: 2, beatCount: 4 };

/** Returns the start of a score, with chords, and with whole bars around every note. */
export function takeOpening(score: Score): Score {
  const endSeconds = score.notes[0].startSeconds + MAX_OPENING_SECONDS;
  const notes = score.notes
    .slice(0, MAX_OPENING_NOTE_COUNT)
    .filter((note) => note.startSeconds < endSeconds);
  const opening = { notes, chords: score.chords, ...chooseBars(score, notes) };
  const harmonizedNotes = notes.filter((note) => findChord(score.chords, note.startSeconds));
  const hasHarmony = harmonizedNotes.length >= MIN_HARMONIZED_SHARE * notes.length;
  return hasHarmony ? opening : { ...opening, chords: fitHarmony(opening) };
}

export function findChord(chords: Chord[], timeSeconds: number): Chord | undefined {
  const probeSeconds = timeSeconds + TOLERANCE_SECONDS;
  return chords.find(
    (chord) => chord.startSeconds <= probeSeconds && probeSeconds < getEndSeconds(chord),
  );
}

function chooseBars(
  { barStartSeconds, beatsPerBar }: Score,
  notes: Note[],
): Pick<Score, 'barStartSeconds' | 'beatsPerBar'> {
  const firstSeconds = notes[0].startSeconds;
  // Setup bars before the tune may be played at any speed.
  const tuneBarStarts = barStartSeconds.filter(
    (_, index) => (barStartSeconds[index + 1] ?? Infinity) > firstSeconds,
  );
  const barLengths = tuneBarStarts.slice(1).map((start, index) => start - tuneBarStarts[index]);
  if (barLengths.length > 0 && Math.min(...barLengths) >= MIN_BAR_SECONDS) {
    return { barStartSeconds: extendBars(tuneBarStarts, notes), beatsPerBar };
  }
  return {
    barStartSeconds: extendBars([firstSeconds, firstSeconds + DEFAULT_BAR.seconds], notes),
    beatsPerBar: DEFAULT_BAR.beatCount,
  };
}

/** Continues two or more bar starts in both directions until the bars cover `notes`. */
function extendBars(barStartSeconds: number[], notes: Note[]): number[] {
  const starts = [...barStartSeconds];
  while (starts[0] > notes[0].startSeconds) starts.unshift(2 * starts[0] - starts[1]);
  const [secondLastStart, lastStart] = starts.slice(-2);
  const barSeconds = lastStart - secondLastStart;
  const endSeconds = getEndSeconds(notes[notes.length - 1]) + TOLERANCE_SECONDS;
  for (let start = lastStart + barSeconds; start < endSeconds; start += barSeconds)
    starts.push(start);
  return starts;
}
