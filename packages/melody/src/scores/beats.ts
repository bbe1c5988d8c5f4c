import { getEndSeconds, type Note } from '../score';

export interface Beat {
  startSeconds: number;
  durationSeconds: number;
  /** 0 on the downbeat. */
  indexInBar: number;
  /** How long each of the 12 pitch classes sounds during the beat. */
  pitchClassSeconds: number[];
  /** `Infinity` when nothing sounds. */
  lowestPitch: number;
}

/** A note that covers less of a beat than this is an early attack or a late release. */
const MIN_OVERLAP_SHARE = 0.15;
/** Bounds the work for a file whose notes are never released. */
const MAX_BEATS_PER_NOTE = 32;

/** Divides each bar evenly into beats, and records which of `notes`, in time order, sound in each. */
export function listBeats(notes: Note[], barStartSeconds: number[], beatsPerBar: number): Beat[] {
  if (notes.length === 0) return [];
  const endSeconds = notes.reduce((end, note) => Math.max(end, getEndSeconds(note)), 0);
  const beats = barStartSeconds.flatMap((barStart, barIndex) => {
    const durationSeconds = measureBar(barStartSeconds, barIndex, endSeconds) / beatsPerBar;
    return Array.from({ length: beatsPerBar }, (_, indexInBar) => ({
      startSeconds: barStart + indexInBar * durationSeconds,
      durationSeconds,
      indexInBar,
      pitchClassSeconds: new Array<number>(12).fill(0),
      lowestPitch: Infinity,
    }));
  });

  let firstIndex = 0;
  for (const note of notes) {
    while (firstIndex < beats.length && getEndSeconds(beats[firstIndex]) <= note.startSeconds) {
      firstIndex++;
    }
    for (const beat of beats.slice(firstIndex, firstIndex + MAX_BEATS_PER_NOTE)) {
      if (beat.startSeconds >= getEndSeconds(note)) break;
      addNote(beat, note);
    }
  }
  return beats;
}

/** The last bar has no end, so it takes the length of the bar before it. */
function measureBar(barStartSeconds: number[], barIndex: number, endSeconds: number): number {
  if (barStartSeconds.length === 1) return endSeconds - barStartSeconds[0];
  const index = Math.min(barIndex, barStartSeconds.length - 2);
  return barStartSeconds[index + 1] - barStartSeconds[index];
}

function addNote(beat: Beat, note: Note): void {
  const overlapSeconds =
    Math.min(getEndSeconds(beat), getEndSeconds(note)) -
    Math.max(beat.startSeconds, note.startSeconds);
  if (overlapSeconds < MIN_OVERLAP_SHARE * Math.min(beat.durationSeconds, note.durationSeconds)) {
    return;
  }
  beat.pitchClassSeconds[note.pitch % 12] += overlapSeconds;
  beat.lowestPitch = Math.min(beat.lowestPitch, note.pitch);
}
