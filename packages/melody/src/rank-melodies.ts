import { LIMITS, type PitchLine } from '@anouta/core';
import type { MelodyIndex } from './indexing/melody-index';
import { transcribeNotes } from './pitch/transcribe-notes';
import { getSum } from './statistics';

export interface MelodyCandidate {
  id: string;
  /** Probability in percent, a whole number, that this is the hummed tune. */
  confidence: number;
}

const GAP_COST = 2;
const ABSENT_COST_PER_INTERVAL = 0.7;

function getIntervals(pitches: number[]): number[] {
  return pitches
    .slice(1)
    .map((pitch, index) => pitch - pitches[index])
    .filter((interval) => Math.abs(interval) > 0.6);
}

function getEditDistance(query: number[], melody: number[]): number {
  let previous = new Float64Array(melody.length + 1);
  for (const interval of query) {
    const current = previous.map((cost) => cost + GAP_COST);
    for (let index = 1; index < current.length; index++) {
      const matchCost = previous[index - 1] + Math.abs(interval - melody[index - 1]);
      current[index] = Math.min(current[index], current[index - 1] + GAP_COST, matchCost);
    }
    previous = current;
  }
  return Math.min(...previous);
}

/** Returns the likeliest tunes of all `indexes`, best first, or none if nothing matches. */
export function rankMelodies(pitchLine: PitchLine, indexes: MelodyIndex[]): MelodyCandidate[] {
  const query = getIntervals(transcribeNotes(pitchLine).map(({ pitch }) => pitch));
  const oddsById = new Map<string, number>();
  for (const { ids, noteOffsets, pitches } of indexes) {
    ids.forEach((id, melody) => {
      const intervals = getIntervals([
        ...pitches.subarray(noteOffsets[melody], noteOffsets[melody + 1]),
      ]);
      const odds = Math.exp(
        ABSENT_COST_PER_INTERVAL * query.length - getEditDistance(query, intervals),
      );
      oddsById.set(id, Math.max(odds, oddsById.get(id) ?? 0));
    });
  }
  const totalOdds = 1 + getSum([...oddsById.values()]);
  return [...oddsById]
    .map(([id, odds]) => ({ id, confidence: Math.round((100 * odds) / totalOdds) }))
    .filter(({ confidence }) => confidence >= 10)
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, LIMITS.maxCandidates);
}
