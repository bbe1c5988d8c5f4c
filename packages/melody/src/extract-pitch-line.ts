import { LIMITS, type PitchLine } from '@anouta/core';
import { decodeClip } from './audio/decode-clip';
import { trackPitch } from './pitch/track-pitch';
import { transcribeNotes } from './pitch/transcribe-notes';

export type ClipKind = 'hum' | 'take';

export interface ClipAnalysis {
  /** Null when the clip holds no tune. */
  pitchLine: PitchLine | null;
  mediaType: string;
}

/** Recorders overrun and operators pass longer files, so the limit is above what is analysed. */
export const MAX_CLIP_SECONDS = 60;

const ANALYSED_SECONDS = { hum: LIMITS.humSeconds, take: LIMITS.maxTakeSeconds };

/** Decodes a clip and tracks its tune. Throws a `ClipError` if the clip is unusable. */
export async function extractPitchLine(bytes: Uint8Array, kind: ClipKind): Promise<ClipAnalysis> {
  const { samples, sampleRate, mediaType } = await decodeClip(bytes, {
    minSeconds: LIMITS.minHumSeconds,
    maxSeconds: MAX_CLIP_SECONDS,
  });
  const pitchLine = trackPitch(
    samples.subarray(0, ANALYSED_SECONDS[kind] * sampleRate),
    sampleRate,
  );
  const pitches = transcribeNotes(pitchLine).map(({ pitch }) => pitch);
  const hasTune = pitches.length >= 4 && Math.max(...pitches) - Math.min(...pitches) > 1.5;
  return { pitchLine: hasTune ? pitchLine : null, mediaType };
}
