import { WEAK_MATCH_PERCENT, type Candidate } from '@anouta/core';

/** Returns the top candidate if person mode may offer it. A runner-up is never a substitute. */
export function selectMatch(candidates: Candidate[]): Candidate | null {
  const topCandidate = candidates.at(0);
  if (!topCandidate || topCandidate.confidence < WEAK_MATCH_PERCENT) return null;
  return topCandidate.isHidden || topCandidate.genre === 'military' ? null : topCandidate;
}
