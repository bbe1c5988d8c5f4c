import { LIMITS, type PitchLine } from '@anouta/core';
import type { MelodyIndex } from './indexing/melody-index';
import { getCalibratedCosts, getMinMatchProbability } from './match/confidence';
import { findMatches, getTuneId } from './match/find-matches';
import { buildQuery, segmentHum } from './match/query';
import { clampValue, getSoftmin, getSum } from './statistics';
import { CONFIDENCE } from './tunables';

export interface MelodyCandidate {
  id: string;
  /** Probability that this is the hummed tune, as a whole percentage from 1 to 99. */
  confidence: number;
}

/** Returns the likeliest tunes of all `indexes`, best first, or none if nothing matches. */
export function rankMelodies(pitchLine: PitchLine, indexes: MelodyIndex[]): MelodyCandidate[] {
  const query = buildQuery(segmentHum(pitchLine));
  const matches = findMatches(query, indexes);
  const costs = matches.map(({ cost }) => cost);
  const probabilities = getSoftmin(getCalibratedCosts(query, costs))
    .slice(0, Math.min(matches.length, LIMITS.maxCandidates))
    .filter((probability) => probability >= CONFIDENCE.minCandidateProbability);
  const melodyCount = getSum(indexes.map(({ ids }) => ids.length));
  if (probabilities[0] < getMinMatchProbability(melodyCount)) return [];
  return probabilities.map((probability, rank) => ({
    id: getTuneId(matches[rank]),
    confidence: clampValue(Math.round(100 * probability), 1, 99),
  }));
}
