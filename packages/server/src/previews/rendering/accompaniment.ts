import { getEndSeconds, transposePitchClass } from '@anouta/melody/scores';

import type { PlayedNote } from './instruments';
import type { TuneBar } from './tune-bars';

/** Each plays within the octave above its lowest pitch, so that voices move by small steps. */
const LOWEST_BASS_PITCH = 36;
const LOWEST_CHORD_PITCH = 51;
const BASS_VELOCITY = 76;
const STRONG_CHORD_VELOCITY = 62;
const WEAK_CHORD_VELOCITY = 52;
/** The delay between the notes of a rolled chord. */
const ROLL_SECONDS = 0.012;
/** When beats are shorter, a chord on every one of them would sound hurried. */
const MIN_STRUCK_BEAT_SECONDS = 0.36;

/** Plays the bass on strong beats and chord changes, under soft piano chords on each beat. */
export function accompanyBar(bar: TuneBar): PlayedNote[] {
  const beatSeconds = bar.durationSeconds / bar.beatChords.length;
  const allBeats = bar.beatChords.map((_, beatIndex) => beatIndex);
  const strongBeats = allBeats.filter(
    (beatIndex) =>
      isChordChange(bar, beatIndex) || (beatIndex > 1 && beatIndex * 2 === allBeats.length),
  );
  const chordBeats = beatSeconds < MIN_STRUCK_BEAT_SECONDS ? strongBeats : allBeats;

  const bassNotes = listStrokes(bar, strongBeats).map(
    ({ beatIndex, chord: [root, , fifth], ...timing }): PlayedNote => ({
      ...timing,
      pitch: placeInOctave(isChordChange(bar, beatIndex) ? root : fifth, LOWEST_BASS_PITCH),
      instrument: 'bass',
      velocity: BASS_VELOCITY,
    }),
  );
  const chordNotes = listStrokes(bar, chordBeats).flatMap((stroke) =>
    voiceChord(bar, stroke).map((pitch, index): PlayedNote => ({
      startSeconds: stroke.startSeconds + index * ROLL_SECONDS,
      durationSeconds: stroke.durationSeconds - index * ROLL_SECONDS,
      pitch,
      instrument: 'piano',
      velocity: strongBeats.includes(stroke.beatIndex)
        ? STRONG_CHORD_VELOCITY
        : WEAK_CHORD_VELOCITY,
    })),
  );
  return [...bassNotes, ...chordNotes];
}

interface Stroke {
  beatIndex: number;
  chord: number[];
  startSeconds: number;
  durationSeconds: number;
}

/** Each of `beatIndexes` that has a chord sounds until just before the next. */
function listStrokes({ beatChords, durationSeconds }: TuneBar, beatIndexes: number[]): Stroke[] {
  const beatSeconds = durationSeconds / beatChords.length;
  return beatIndexes
    .map((beatIndex, index) => ({
      beatIndex,
      chord: beatChords[beatIndex],
      startSeconds: beatIndex * beatSeconds,
      durationSeconds:
        ((beatIndexes[index + 1] ?? beatChords.length) - beatIndex - 0.05) * beatSeconds,
    }))
    .filter(({ chord }) => chord.length > 0);
}

function isChordChange({ beatChords }: TuneBar, beatIndex: number): boolean {
  return beatIndex === 0 || beatChords[beatIndex].join() !== beatChords[beatIndex - 1].join();
}

/** Leaves out a chord tone that would sound a semitone from the tune. */
function voiceChord({ notes }: TuneBar, { chord, startSeconds }: Stroke): number[] {
  const probeSeconds = startSeconds + ROLL_SECONDS;
  const tuneNote = notes.find(
    (note) => note.startSeconds <= probeSeconds && probeSeconds < getEndSeconds(note),
  );
  return chord
    .map((pitchClass) => placeInOctave(pitchClass, LOWEST_CHORD_PITCH))
    .filter((pitch) => !tuneNote || Math.abs(pitch - tuneNote.pitch) !== 1)
    .sort((lower, higher) => lower - higher);
}

function placeInOctave(pitchClass: number, lowestPitch: number): number {
  return lowestPitch + transposePitchClass(pitchClass, -lowestPitch);
}
