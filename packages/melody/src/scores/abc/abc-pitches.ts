import type { KeySignature, VoiceItemNote } from 'abcjs';

import { NATURAL_PITCH_CLASSES } from '../chord-symbols';

type AbcPitch = NonNullable<VoiceItemNote['pitches']>[number];

const LETTERS = 'CDEFGAB';
const MIDDLE_C = 60;
const ACCIDENTAL_SEMITONES: Record<string, number> = {
  dblflat: -2,
  flat: -1,
  sharp: 1,
  dblsharp: 2,
};

/** Turns staff positions into MIDI pitches, by the key and the accidentals earlier in the bar. */
export class AbcPitchResolver {
  private keyAlterations = new Map<string, number>();
  private readonly barAlterations = new Map<number, number>();
  private readonly latestPitches = new Map<number, number>();

  setKey({ accidentals = [] }: KeySignature): void {
    this.keyAlterations = new Map(
      accidentals
        .filter(({ acc }) => acc in ACCIDENTAL_SEMITONES)
        .map(({ note, acc }) => [note.toUpperCase(), ACCIDENTAL_SEMITONES[acc]]),
    );
  }

  startBar(): void {
    this.barAlterations.clear();
  }

  resolvePitch({ pitch: step, accidental, endTie }: AbcPitch): number {
    // A tie carries its accidental over the bar line.
    const tiedPitch = endTie && !accidental ? this.latestPitches.get(step) : undefined;
    if (tiedPitch !== undefined) return tiedPitch;

    if (accidental) this.barAlterations.set(step, ACCIDENTAL_SEMITONES[accidental] ?? 0);
    const octave = Math.floor(step / 7);
    const letter = LETTERS[step - 7 * octave];
    const alteration = this.barAlterations.get(step) ?? this.keyAlterations.get(letter) ?? 0;
    const pitch = MIDDLE_C + 12 * octave + NATURAL_PITCH_CLASSES[letter] + alteration;
    this.latestPitches.set(step, pitch);
    return pitch;
  }
}
