import type { Chord, Note, Score } from '../score';
import { estimateChords } from './chord-estimation';
import { ScoreError } from './score-error';
import { SCORE_LIMITS } from './score-limits';
import {
  type ChordChange,
  countBeatsPerBar,
  findSequenceEnd,
  type Sequence,
  type SequenceNote,
} from './sequence';
import { createTempoMap, type TempoMap } from './tempo-map';
import { extractTopLine } from './top-line';
import { rateTuneLikeness, type TuneCandidate } from './tune-likeness';

/** Picks the tune among the parts. Chords come from symbols, or else from the other parts. */
export function buildScore(sequence: Sequence): Score {
  const toSeconds = createTempoMap(sequence.tempoChanges);
  const end = findSequenceEnd(sequence.parts);
  const pieceSeconds = toSeconds(end);
  if (Number.isNaN(pieceSeconds)) throw new ScoreError('a note has an invalid duration');
  if (pieceSeconds > SCORE_LIMITS.maxDurationSeconds) {
    throw new ScoreError(
      `the score lasts ${Math.round(pieceSeconds)} s; the limit is ${SCORE_LIMITS.maxDurationSeconds} s`,
    );
  }

  const candidates = sequence.parts
    .map((part) => ({ ...part, notes: convertNotes(part.notes, toSeconds) }))
    .filter((part) => part.notes.length > 0)
    .map((part) => ({ ...part, topLine: extractTopLine(part.notes) }));
  if (candidates.length === 0) throw new ScoreError('the score has no pitched notes');

  const tune = selectTune(candidates, pieceSeconds);
  const barStartSeconds = sequence.barStarts.filter((start) => start < end).map(toSeconds);
  const beatsPerBar = countBeatsPerBar(sequence.meter);
  let chords = convertChords(sequence.chordChanges, end, toSeconds);
  if (chords.length === 0) {
    chords = estimateChords(listAccompaniment(candidates, tune), barStartSeconds, beatsPerBar);
  }
  return { notes: tune.topLine, chords, barStartSeconds, beatsPerBar };
}

function convertNotes(notes: SequenceNote[], toSeconds: TempoMap): Note[] {
  return notes
    .map(({ start, length, pitch }) => {
      const startSeconds = toSeconds(start);
      return { startSeconds, durationSeconds: toSeconds(start + length) - startSeconds, pitch };
    })
    .filter(({ durationSeconds, pitch }) => durationSeconds > 0 && pitch >= 0 && pitch <= 127)
    .sort(compareStarts);
}

function selectTune(candidates: TuneCandidate[], pieceSeconds: number): TuneCandidate {
  if (candidates.length === 1) return candidates[0];
  return candidates
    .map((candidate) => ({ candidate, rating: rateTuneLikeness(candidate, pieceSeconds) }))
    .reduce((best, next) => (next.rating > best.rating ? next : best)).candidate;
}

function listAccompaniment(candidates: TuneCandidate[], tune: TuneCandidate): Note[] {
  // A keyboard part holds the chords under its own top line.
  const isSelfAccompanied = tune.notes.length > 1.5 * tune.topLine.length;
  return candidates
    .filter((candidate) => candidate !== tune || isSelfAccompanied)
    .flatMap((candidate) => candidate.notes)
    .sort(compareStarts);
}

function convertChords(changes: ChordChange[], end: number, toSeconds: TempoMap): Chord[] {
  return changes
    .map(({ start, pitchClasses }, index) => {
      const startSeconds = toSeconds(start);
      const endSeconds = toSeconds(Math.min(end, changes[index + 1]?.start ?? end));
      return { startSeconds, durationSeconds: endSeconds - startSeconds, pitchClasses };
    })
    .filter((chord) => chord.pitchClasses.length > 0 && chord.durationSeconds > 0);
}

function compareStarts(first: Note, second: Note): number {
  return first.startSeconds - second.startSeconds;
}
