import { getEndSeconds, type Note } from '../score';
import { getMedian } from '../statistics';

/** Notes that start this close together are heard as one chord. */
const CHORD_SPREAD_SECONDS = 0.035;
/** From this share of covered notes, a part is taken to hold its own accompaniment. */
const MIN_ACCOMPANIED_SHARE = 0.25;
/** Semitones under the line's median from which a note of such a part is accompaniment. */
const MAX_DEPTH_SEMITONES = 11;

/** Reduces a part, sorted by start time, to its highest voice. */
export function extractTopLine(notes: Note[]): Note[] {
  let line: Note[] = [];
  for (const note of notes) {
    const previous = line.at(-1);
    if (previous && isSameOnset(previous, note)) {
      if (note.pitch > previous.pitch) line[line.length - 1] = note;
    } else if (!previous || !isCoveredBy(note, previous)) {
      line.push(note);
    }
  }
  if (1 - line.length / notes.length >= MIN_ACCOMPANIED_SHARE) line = dropLowNotes(line);
  return line.map((note, index) => {
    const gapSeconds = (line[index + 1]?.startSeconds ?? Infinity) - note.startSeconds;
    return { ...note, durationSeconds: Math.min(note.durationSeconds, gapSeconds) };
  });
}

function isSameOnset(earlier: Note, later: Note): boolean {
  const delaySeconds = later.startSeconds - earlier.startSeconds;
  return delaySeconds < Math.min(CHORD_SPREAD_SECONDS, earlier.durationSeconds / 2);
}

/** Legato playing overlaps notes briefly; an inner voice lies under the held note for longer. */
function isCoveredBy(note: Note, heldNote: Note): boolean {
  const overlapSeconds = getEndSeconds(heldNote) - note.startSeconds;
  const shorterSeconds = Math.min(note.durationSeconds, heldNote.durationSeconds);
  return note.pitch < heldNote.pitch - 2 && overlapSeconds >= 0.45 * shorterSeconds;
}

/** Removes the accompaniment that is uncovered while the tune rests. */
function dropLowNotes(line: Note[]): Note[] {
  const medianPitch = getMedian(line.map((note) => note.pitch));
  return line.filter((note) => note.pitch >= medianPitch - MAX_DEPTH_SEMITONES);
}
