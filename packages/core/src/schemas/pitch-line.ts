import { z } from 'zod';
import { LIMITS } from '../limits';

export const PITCH_LINE_FRAMES_PER_SECOND = 50;

/**
 * The pitch of a voice over time: one value a frame, in MIDI cents (6900 is A4), or 0 where the
 * frame is unvoiced. Takes are stored in this format, so changing it needs a migration.
 */
export const pitchLineSchema = z
  .array(z.int().min(0).max(12_700))
  .max(LIMITS.maxTakeSeconds * PITCH_LINE_FRAMES_PER_SECOND);
export type PitchLine = z.infer<typeof pitchLineSchema>;
