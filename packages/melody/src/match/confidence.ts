import { getSum } from '../statistics';
import { CONFIDENCE_WEIGHTS as WEIGHTS } from '../tunables';
import type { Alignment } from './placement';
import type { Query } from './query';

/** Returns the probability that each match is the hummed tune. The rest is that it is absent. */
export function getProbabilities(query: Query, matches: Alignment[]): number[] {
  const absentCost =
    WEIGHTS.absentConstant +
    WEIGHTS.absentPerWeight * getSum(query.weights) +
    WEIGHTS.absentPerSegment * query.weights.length;
  const odds = matches.map(({ cost }) => Math.exp(WEIGHTS.logOddsPerCost * (absentCost - cost)));
  return odds.map((value) => value / (1 + getSum(odds)));
}
