import { expect, it } from 'vitest';
import { matchExhaustively } from '../../../../bench/recognition/exhaustive-match';
import {
  composeMelodies,
  composeTune,
  trackSynthesizedHum,
} from '../../../../test/support/test-tunes';
import { buildMelodyIndex } from '../indexing/melody-index';
import { findMatches, getTuneId } from './find-matches';
import { buildQuery, segmentHum } from './query';

const index = buildMelodyIndex(composeMelodies(30));

it.each([1, 2, 3, 4, 5])(
  'finds the alignment of hum %i that an exhaustive search finds',
  async (seed) => {
    const pitchLine = await trackSynthesizedHum(composeTune(seed), {
      seed,
      startSeconds: 3 * seed,
      imperfection: 1,
    });
    const query = buildQuery(segmentHum(pitchLine));

    const [expected] = matchExhaustively(query, index);
    const [actual] = findMatches(query, [index]);

    expect(getTuneId(actual)).toBe(getTuneId(expected));
    expect(actual.cost).toBeCloseTo(expected.cost, 0);
  },
);
