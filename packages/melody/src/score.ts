export interface Note {
  startSeconds: number;
  durationSeconds: number;
  /** MIDI note number. */
  pitch: number;
}

export interface Chord {
  startSeconds: number;
  durationSeconds: number;
  /** Pitch classes (0 is C), root first. */
  pitchClasses: number[];
}

/** A tune as it is performed: one line of notes, with repeats unrolled and tempo changes applied. */
export interface Score {
  /** In time order, without overlaps. */
  notes: Note[];
  /** Empty when the file states no harmony. */
  chords: Chord[];
  /** Start time of each bar, a pickup bar excluded. */
  barStartSeconds: number[];
  /** Counted beats in a bar: 3 for 3/4, and 2 for 6/8. */
  beatsPerBar: number;
}

export function getEndSeconds(span: { startSeconds: number; durationSeconds: number }): number {
  return span.startSeconds + span.durationSeconds;
}
