import type { PitchLine } from '@anouta/core';
import { transcribeNotes } from '../pitch/transcribe-notes';
import type { Note } from '../score';

/** A score's notes or a sung take. Melodies that share an `id` are versions of one tune. */
export type Melody = { id: string; notes: Note[] } | { id: string; pitchLine: PitchLine };

/** Its arrays are in shared memory, so a structured clone does not copy them. */
export interface MelodyIndex {
  ids: string[];
  noteOffsets: number[];
  pitches: Float32Array;
}

export function buildMelodyIndex(melodies: Melody[]): MelodyIndex {
  const noteOffsets = [0];
  const values: number[] = [];
  for (const melody of melodies) {
    const notes = 'notes' in melody ? melody.notes : transcribeNotes(melody.pitchLine);
    for (const { pitch } of notes) values.push(pitch);
    noteOffsets.push(values.length);
  }
  const pitches = new Float32Array(new SharedArrayBuffer(4 * values.length));
  pitches.set(values);
  return { ids: melodies.map(({ id }) => id), noteOffsets, pitches };
}
