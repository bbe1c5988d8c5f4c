import type { Note } from '@anouta/melody/scores';

/** General MIDI programs (from 0), with the channel volume and reverb send (0 to 127) of each. */
export const INSTRUMENTS = {
  /** Sustains like a voice, and its overtones carry a low tune through a phone's speaker. */
  flute: { channel: 0, program: 73, volume: 110, reverb: 45 },
  vibraphone: { channel: 1, program: 11, volume: 110, reverb: 55 },
  piano: { channel: 2, program: 0, volume: 92, reverb: 55 },
  bass: { channel: 3, program: 32, volume: 70, reverb: 15 },
} as const;

export interface PlayedNote extends Note {
  instrument: keyof typeof INSTRUMENTS;
  /** MIDI velocity, 1 to 127. */
  velocity: number;
}
