import { getEndSeconds, type Note } from '../score';
import { getMean } from '../statistics';

/** A tune's opening. Repeated notes are merged, since each verse divides them differently. */
export interface TuneOutline {
  pitchClasses: Uint8Array;
  /** The log2 of each note's length, less the mean, so that tempo cancels out. */
  logLengths: Float32Array;
}

const MAX_OUTLINE_LENGTH = 200;
/** For a changed, added or missing note. A note that matches in pitch and length scores 1. */
const EDIT_PENALTY = 1.5;
/** The best score of unrelated tunes grows with the logarithm of the number of note pairs. */
const CHANCE_SCORE_FACTOR = 1.3;
/** A tune too short to beat chance needs this score for each of its notes instead. */
const MIN_SCORE_PER_NOTE = 0.75;

export function createTuneOutline(notes: Note[]): TuneOutline {
  const merged = notes.filter((note, index) => note.pitch !== notes[index - 1]?.pitch);
  const endSeconds = getEndSeconds(notes[notes.length - 1]);
  const opening = merged.slice(0, MAX_OUTLINE_LENGTH);
  const logLengths = Float32Array.from(opening, (note, index) =>
    Math.log2((merged[index + 1]?.startSeconds ?? endSeconds) - note.startSeconds),
  );
  const meanLogLength = getMean(logLengths);
  return {
    pitchClasses: Uint8Array.from(opening, (note) => note.pitch % 12),
    logLengths: logLengths.map((logLength) => logLength - meanLogLength),
  };
}

/** Whether two transcriptions, in any key and tempo, are of one tune. */
export function isSameTune(first: TuneOutline, second: TuneOutline): boolean {
  const [firstCount, secondCount] = [first.pitchClasses.length, second.pitchClasses.length];
  const minScore = Math.min(
    CHANCE_SCORE_FACTOR * Math.log(firstCount * secondCount),
    MIN_SCORE_PER_NOTE * Math.min(firstCount, secondCount),
  );
  for (let semitones = 0; semitones < 12; semitones++) {
    if (alignOutlines(first, second, semitones) >= minScore) return true;
  }
  return false;
}

/** Returns the score of the best local alignment (Smith-Waterman), with `first` transposed. */
function alignOutlines(first: TuneOutline, second: TuneOutline, semitones: number): number {
  const scores = new Float64Array(second.pitchClasses.length + 1);
  let bestScore = 0;
  for (const [row, pitchClass] of first.pitchClasses.entries()) {
    let diagonalScore = 0;
    for (let column = 0; column < second.pitchClasses.length; column++) {
      const isSamePitch = (pitchClass + semitones) % 12 === second.pitchClasses[column];
      const lengthError = Math.abs(first.logLengths[row] - second.logLengths[column]);
      const pairedScore = diagonalScore + (isSamePitch ? 1 - lengthError : -EDIT_PENALTY);
      const skippedScore = Math.max(scores[column], scores[column + 1]) - EDIT_PENALTY;
      diagonalScore = scores[column + 1];
      scores[column + 1] = Math.max(0, pairedScore, skippedScore);
      bestScore = Math.max(bestScore, scores[column + 1]);
    }
  }
  return bestScore;
}
