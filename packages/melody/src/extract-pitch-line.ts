import { LIMITS, type PitchLine } from '@anouta/core';
import { decodeClip } from './audio/decode-clip';
import { hasTune, type ClipKind } from './notes/has-tune';
import { trackPitch } from './pitch/track-pitch';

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
  return { pitchLine: hasTune(pitchLine, kind) ? pitchLine : null, mediaType };
}
