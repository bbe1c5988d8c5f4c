import { type Chord, getEndSeconds, type Note } from '../score';
import { getMean, getSum } from '../statistics';
import { type Beat, listBeats } from './beats';

/** Semitones above the root. Of two shapes that fit equally, the earlier is chosen. */
const CHORD_SHAPES = [
  [0, 4, 7],
  [0, 3, 7],
  [0, 4, 7, 10],
  [0, 3, 7, 10],
  [0, 4, 7, 11],
  [0, 3, 6],
  [0, 3, 6, 10],
  [0, 4, 8],
  [0, 5, 7],
];
const CANDIDATE_CHORDS = CHORD_SHAPES.flatMap((shape) =>
  Array.from({ length: 12 }, (_, root) => shape.map((interval) => (root + interval) % 12)),
);
const MISSING_TONE_PENALTY = 0.1;
const TONE_COUNT_PENALTY = 0.08;
const ROOT_IN_BASS_BONUS = 0.15;
/** Parts with fewer chord tones are a countermelody or a bass line, which state no harmony. */
const MIN_CHORD_TONE_SHARE = 0.8;

/** Names the chords that `accompaniment`, sorted by start time, plays. */
export function estimateChords(
  accompaniment: Note[],
  barStartSeconds: number[],
  beatsPerBar: number,
): Chord[] {
  const chords: Chord[] = [];
  const chordToneShares: number[] = [];
  for (const span of groupBrokenChords(listBeats(accompaniment, barStartSeconds, beatsPerBar))) {
    if (countPitchClasses(span) < 2) continue;
    const pitchClasses = matchChord(span);
    const chordToneSeconds = getSum(pitchClasses.map((index) => span.pitchClassSeconds[index]));
    chordToneShares.push(chordToneSeconds / getSum(span.pitchClassSeconds));
    const previous = chords.at(-1);
    const continuesPrevious =
      previous?.pitchClasses === pitchClasses && span.startSeconds - getEndSeconds(previous) < 1e-6;
    if (continuesPrevious) previous.durationSeconds += span.durationSeconds;
    else {
      const { startSeconds, durationSeconds } = span;
      chords.push({ startSeconds, durationSeconds, pitchClasses });
    }
  }
  return getMean(chordToneShares) >= MIN_CHORD_TONE_SHARE ? chords : [];
}

/** Joins the beats of a bar until they hold a whole triad, as an arpeggio or a lone bass needs. */
function groupBrokenChords(beats: Beat[]): Beat[] {
  const spans: Beat[] = [];
  for (const beat of beats) {
    const span = spans.at(-1);
    const startsSpan =
      !span ||
      beat.indexInBar === 0 ||
      (countPitchClasses(span) >= 3 && addsPitchClass(span, beat));
    if (startsSpan) {
      spans.push(beat);
      continue;
    }
    span.durationSeconds += beat.durationSeconds;
    span.lowestPitch = Math.min(span.lowestPitch, beat.lowestPitch);
    beat.pitchClassSeconds.forEach((seconds, index) => (span.pitchClassSeconds[index] += seconds));
  }
  return spans;
}

function addsPitchClass(span: Beat, beat: Beat): boolean {
  return beat.pitchClassSeconds.some(
    (seconds, pitchClass) => seconds > 0 && span.pitchClassSeconds[pitchClass] === 0,
  );
}

function countPitchClasses({ pitchClassSeconds }: Beat): number {
  return pitchClassSeconds.filter((seconds) => seconds > 0).length;
}

function matchChord({ pitchClassSeconds, lowestPitch }: Beat): number[] {
  const totalSeconds = getSum(pitchClassSeconds);
  let best = { pitchClasses: CANDIDATE_CHORDS[0], fit: -Infinity };
  for (const pitchClasses of CANDIDATE_CHORDS) {
    let fit = pitchClasses[0] === lowestPitch % 12 ? ROOT_IN_BASS_BONUS : 0;
    for (const pitchClass of pitchClasses) {
      const share = pitchClassSeconds[pitchClass] / totalSeconds;
      fit += (share > 0 ? share : -MISSING_TONE_PENALTY) - TONE_COUNT_PENALTY;
    }
    if (fit > best.fit + 1e-9) best = { pitchClasses, fit };
  }
  return best.pitchClasses;
}
