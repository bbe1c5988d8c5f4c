import { PITCH_LINE_FRAMES_PER_SECOND, type PitchLine } from '@anouta/core';
import type { Note } from '../score';
import { getMedian } from '../statistics';

const MIN_NOTE_FRAMES = 5;
const NOTE_TOLERANCE_CENTS = 70;

/** Splits a pitch line into steady notes with fractional pitches. */
export function transcribeNotes(pitchLine: PitchLine): Note[] {
  const notes: Note[] = [];
  let start = 0;
  for (let end = 1; end <= pitchLine.length; end++) {
    const cents = getMedian(pitchLine.slice(start, end));
    if (Math.abs(pitchLine[end] - cents) < NOTE_TOLERANCE_CENTS) continue;
    if (cents > 0 && end - start >= MIN_NOTE_FRAMES) {
      notes.push({
        startSeconds: start / PITCH_LINE_FRAMES_PER_SECOND,
        durationSeconds: (end - start) / PITCH_LINE_FRAMES_PER_SECOND,
        pitch: cents / 100,
      });
    }
    start = end;
  }
  return notes;
}
