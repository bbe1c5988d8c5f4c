import { LIMITS, type PitchLine } from '@anouta/core';
import type { MelodyIndex } from './indexing/melody-index';
import { getProbabilities } from './match/confidence';
import { findMatches, getTuneId } from './match/find-matches';
import { buildQuery, segmentHum } from './match/query';
import { MIN_MATCH_PERCENT } from './tunables';

export interface MelodyCandidate {
  id: string;
  /** Probability in percent, a whole number, that this is the hummed tune. */
  confidence: number;
}

/** Returns the likeliest tunes of all `indexes`, best first, or none if nothing matches. */
export function rankMelodies(pitchLine: PitchLine, indexes: MelodyIndex[]): MelodyCandidate[] {
  const query = buildQuery(segmentHum(pitchLine));
  const matches = findMatches(query, indexes);
  const probabilities = getProbabilities(query, matches);
  const candidates = matches.slice(0, LIMITS.maxCandidates).map((match, rank) => ({
    id: getTuneId(match),
    confidence: Math.round(100 * probabilities[rank]),
  }));
  return candidates[0]?.confidence >= MIN_MATCH_PERCENT ? candidates : [];
}
