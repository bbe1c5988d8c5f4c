import type { PitchLine } from '@anouta/core';
import { getSteadiedPitches, segmentPitches } from '../notes/segment-pitches';
import { getEndSeconds, type Note } from '../score';
import { clampValue, getMedian, getPrefixSums } from '../statistics';
import { INDEXING, SEGMENTATION } from '../tunables';
import type { Contour } from './contour';
import type { KdTree } from './kd-tree';
import { buildOutline, type Outline } from './outline';
import { copyToSharedArray, createSharedArray } from './shared-arrays';
import { buildWindowTree } from './window-tree';

/** A score's notes or a sung take. Melodies that share an `id` are versions of one tune. */
export type Melody = { id: string; notes: Note[] } | { id: string; pitchLine: PitchLine };

/**
 * The notes of all melodies, end to end. The typed arrays are in shared memory, so a structured
 * clone does not copy them.
 */
export interface MelodyIndex extends Contour {
  ids: string[];
  /** 1 for each melody that is a sung take. */
  takeFlags: Uint8Array;
  /** First note of each melody, then the note count. */
  noteOffsets: Int32Array;
  /** How surely each note starts a phrase, from 0 to 1. */
  phraseStrengths: Float32Array;
  outline: Outline;
  /** One for each of `INDEXING.windowTypes`. */
  windowTrees: KdTree[];
}

const MIN_ONSET_INTERVAL_SECONDS = 0.01;

function appendNextVerse(notes: Note[]): Note[] {
  if (notes.length === 0) return notes;
  const verseSeconds = getEndSeconds(notes[notes.length - 1]) - notes[0].startSeconds;
  const opening = notes.slice(0, INDEXING.nextVerseNoteCount);
  return notes.concat(
    opening.map((note) => ({ ...note, startSeconds: note.startSeconds + verseSeconds })),
  );
}

function getNotes(melody: Melody): Note[] {
  if ('notes' in melody) return appendNextVerse(melody.notes);
  return segmentPitches(getSteadiedPitches(melody.pitchLine), SEGMENTATION.takeSplitError);
}

function getOnsetIntervals(notes: Note[]): number[] {
  return notes.map(({ startSeconds, durationSeconds }, index) => {
    const seconds =
      index + 1 < notes.length ? notes[index + 1].startSeconds - startSeconds : durationSeconds;
    return Math.max(MIN_ONSET_INTERVAL_SECONDS, seconds);
  });
}

function shareOutline({ pitches, starts, notes, stepOffsets }: Outline): Outline {
  return {
    pitches: copyToSharedArray(Float32Array, pitches),
    starts: copyToSharedArray(Float64Array, starts),
    notes: copyToSharedArray(Int32Array, notes),
    stepOffsets: copyToSharedArray(Int32Array, stepOffsets),
  };
}

export function buildMelodyIndex(unsortedMelodies: Melody[]): MelodyIndex {
  // The shortlist is approximate, so it would otherwise depend on the caller's order.
  const melodies = unsortedMelodies.toSorted((a, b) => Number(a.id > b.id) - Number(a.id < b.id));
  const noteLists = melodies.map(getNotes);
  const noteOffsets = copyToSharedArray(
    Int32Array,
    getPrefixSums(noteLists.map((notes) => notes.length)),
  );
  const noteCount = noteOffsets[melodies.length];
  const pitches = createSharedArray(Float32Array, noteCount);
  const starts = createSharedArray(Float64Array, noteCount + 1);
  const phraseStrengths = createSharedArray(Float32Array, noteCount);

  noteLists.forEach((notes, melody) => {
    const intervals = getOnsetIntervals(notes);
    const medianInterval = getMedian(intervals);
    const maxInterval = Math.max(
      INDEXING.maxOnsetIntervalSeconds,
      INDEXING.maxOnsetIntervalRatio * medianInterval,
    );
    notes.forEach(({ pitch }, position) => {
      const note = noteOffsets[melody] + position;
      const precedingRatio = position === 0 ? Infinity : intervals[position - 1] / medianInterval;
      pitches[note] = pitch;
      starts[note + 1] = starts[note] + Math.min(intervals[position], maxInterval);
      phraseStrengths[note] = clampValue(
        Math.log(precedingRatio) / Math.log(INDEXING.phraseIntervalRatio),
        0,
        1,
      );
    });
  });

  const outline = shareOutline(buildOutline({ pitches, starts }, noteOffsets));
  return {
    pitches,
    starts,
    ids: melodies.map(({ id }) => id),
    takeFlags: copyToSharedArray(
      Uint8Array,
      melodies.map((melody) => ('notes' in melody ? 0 : 1)),
    ),
    noteOffsets,
    phraseStrengths,
    outline,
    windowTrees: INDEXING.windowTypes.map((type) => buildWindowTree(outline, type)),
  };
}
