import {
  ClipError,
  extractPitchLine,
  rankMelodies,
  type ClipAnalysis,
  type ClipErrorReason,
  type ClipKind,
  type MelodyCandidate,
  type MelodyIndex,
} from '@anouta/melody';

export { buildMelodyIndex } from '@anouta/melody';

export interface Recognition extends ClipAnalysis {
  tunes: MelodyCandidate[];
}

/** A `ClipError` as data, because an error loses its class and fields between threads. */
export interface ClipRefusal {
  reason: ClipErrorReason;
  message: string;
}

/** Runs in a worker thread. With no `indexes`, the clip is only analysed. */
export async function recognizeClip(
  clip: Uint8Array,
  kind: ClipKind,
  indexes: MelodyIndex[],
): Promise<Recognition | ClipRefusal> {
  try {
    const analysis = await extractPitchLine(clip, kind);
    const tunes =
      analysis.pitchLine && indexes.length > 0 ? rankMelodies(analysis.pitchLine, indexes) : [];
    return { ...analysis, tunes };
  } catch (error) {
    if (error instanceof ClipError) return { reason: error.reason, message: error.message };
    throw error;
  }
}
