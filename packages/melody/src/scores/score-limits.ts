import { ScoreError } from './score-error';

const MEBIBYTE = 1024 * 1024;

/** Counts of bars and notes, and the duration, apply after repeats are unrolled. */
export const SCORE_LIMITS = {
  maxMidiBytes: 2 * MEBIBYTE,
  maxAbcBytes: 64 * 1024,
  /** Applies to a .musicxml file, to an .mxl archive, and to the score unpacked from it. */
  maxMusicXmlBytes: 8 * MEBIBYTE,
  maxBarCount: 5_000,
  maxNoteCount: 100_000,
  maxDurationSeconds: 3_600,
} as const;

export function checkByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new ScoreError(`the score has ${byteCount} bytes; the limit is ${maxByteCount}`);
  }
}

export function checkBarCount(barCount: number): void {
  if (barCount > SCORE_LIMITS.maxBarCount) {
    throw new ScoreError(
      `the score has more than ${SCORE_LIMITS.maxBarCount} bars, repeats included`,
    );
  }
}

export function checkNoteCount(noteCount: number): void {
  if (noteCount > SCORE_LIMITS.maxNoteCount) {
    throw new ScoreError(
      `the score has more than ${SCORE_LIMITS.maxNoteCount} notes, repeats included`,
    );
  }
}
