import { getMean, getSum } from '../statistics';
import { CONFIDENCE, CONFIDENCE_WEIGHTS } from '../tunables';
import type { Query } from './query';

/**
 * Returns the cost that a match must beat to be likelier than the tune being absent. The runners-up
 * show what chance achieves for this hum in a catalog of this size, and a hum of many unsteady
 * segments costs more even against the right tune.
 */
function getAbsentCost(query: Query, costs: number[]): number {
  const totalWeight = getSum(query.weights);
  const maxCost = CONFIDENCE.maxRivalCostPerWeight * totalWeight;
  const sortedCosts = costs.toSorted((a, b) => a - b);
  const rivalCosts = Array.from({ length: CONFIDENCE.rivalCount }, (_, rival) =>
    Math.min(maxCost, sortedCosts[rival + 1] ?? Infinity),
  );
  return (
    CONFIDENCE_WEIGHTS.absentRivalFactor * getMean(rivalCosts) +
    CONFIDENCE_WEIGHTS.absentUnsteadinessCost * (query.weights.length - totalWeight) -
    CONFIDENCE_WEIGHTS.absentLead
  );
}

/** Returns the negative log odds of each match, and last that of the tune being absent. */
export function getCalibratedCosts(query: Query, costs: number[]): number[] {
  const { logOddsPerCost } = CONFIDENCE_WEIGHTS;
  const absentCost = logOddsPerCost * getAbsentCost(query, costs) - CONFIDENCE.absentPriorLogOdds;
  return [...costs.map((cost) => logOddsPerCost * cost), absentCost];
}

/** Returns the probability that the best of `melodyCount` melodies needs to count as a match. */
export function getMinMatchProbability(melodyCount: number): number {
  return CONFIDENCE.minMatchProbability * Math.cbrt(CONFIDENCE.referenceMelodyCount / melodyCount);
}
