import { LIMITS } from '@anouta/core';
import { type Note, type Score, transposePitchClass } from '@anouta/melody/scores';

import { accompanyBar } from './accompaniment';
import type { PlayedNote } from './instruments';
import { listTuneBars, type TuneBar } from './tune-bars';

/** The middle of G3 to C5, a range that suits older voices; men sing it an octave lower. */
const CENTER_PITCH = 63.4;
/** A tune with more notes a second is slowed, by at most `MAX_STRETCH`. */
const MAX_NOTES_PER_SECOND = 2.6;
const MAX_STRETCH = 1.3;
/** A longer wait for the next note is a rest, which makes the words no easier to sing. */
const MAX_ONSET_GAP_SECONDS = 1.5;
/** Phones can swallow the first moment of playback. */
const LEAD_IN_SECONDS = 0.2;
/** A tune that enters this soon after a downbeat keeps that downbeat. */
const MAX_OPENING_REST_SECONDS = 0.8;
/** The silence that separates two notes of the tune, so that repeated notes are heard apart. */
const ARTICULATION_SECONDS = 0.05;

/** Arranges the first `LIMITS.previewSeconds` of a tune for singing along. */
export function arrangePreview(score: Score): PlayedNote[] {
  const writtenBars = listTuneBars(score, LIMITS.previewSeconds);
  const writtenNotes = playBars(writtenBars, (bar) => bar.notes);
  const stretch = chooseStretch(writtenNotes);
  const semitones = chooseTransposition(writtenNotes);
  const bars = writtenBars.map((bar) => adaptBar(bar, stretch, semitones));
  return playBars(bars, (bar) => [...bar.notes.flatMap(voiceTuneNote), ...accompanyBar(bar)]);
}

/** Lays the notes of `bars` end to end, and keeps those that start within the preview. */
function playBars<BarNote extends Note>(
  bars: TuneBar[],
  listNotes: (bar: TuneBar) => BarNote[],
): BarNote[] {
  const entrySeconds = bars[0].notes[0].startSeconds;
  const keepsDownbeat =
    entrySeconds <= MAX_OPENING_REST_SECONDS && bars[0].beatChords[0].length > 0;
  let barStartSeconds = LEAD_IN_SECONDS - (keepsDownbeat ? 0 : entrySeconds);
  const notes: BarNote[] = [];
  for (const bar of bars) {
    for (const note of listNotes(bar)) {
      const startSeconds = barStartSeconds + note.startSeconds;
      const isInPreview =
        startSeconds > LEAD_IN_SECONDS / 2 && startSeconds < LIMITS.previewSeconds;
      if (isInPreview) notes.push({ ...note, startSeconds });
    }
    barStartSeconds += bar.durationSeconds;
  }
  return notes;
}

function chooseStretch(notes: Note[]): number {
  let sungSeconds = MAX_ONSET_GAP_SECONDS;
  for (let index = 1; index < notes.length; index++) {
    const gapSeconds = notes[index].startSeconds - notes[index - 1].startSeconds;
    sungSeconds += Math.min(gapSeconds, MAX_ONSET_GAP_SECONDS);
  }
  return Math.min(MAX_STRETCH, Math.max(1, notes.length / sungSeconds / MAX_NOTES_PER_SECOND));
}

function chooseTransposition(notes: Note[]): number {
  const pitches = [...new Set(notes.map((note) => note.pitch))];
  return Math.round(CENTER_PITCH - (Math.min(...pitches) + Math.max(...pitches)) / 2);
}

function adaptBar(bar: TuneBar, stretch: number, semitones: number): TuneBar {
  return {
    durationSeconds: bar.durationSeconds * stretch,
    tuneEndSeconds: bar.tuneEndSeconds * stretch,
    notes: bar.notes.map((note) => ({
      startSeconds: note.startSeconds * stretch,
      durationSeconds: note.durationSeconds * stretch,
      pitch: note.pitch + semitones,
    })),
    beatChords: bar.beatChords.map((chord) =>
      chord.map((pitchClass) => transposePitchClass(pitchClass, semitones)),
    ),
  };
}

/** The vibraphone, an octave up, marks the start of each syllable. */
function voiceTuneNote(note: Note): PlayedNote[] {
  const durationSeconds = Math.max(
    0.7 * note.durationSeconds,
    note.durationSeconds - ARTICULATION_SECONDS,
  );
  return [
    { ...note, durationSeconds, instrument: 'flute', velocity: 92 },
    { ...note, durationSeconds, pitch: note.pitch + 12, instrument: 'vibraphone', velocity: 70 },
  ];
}
