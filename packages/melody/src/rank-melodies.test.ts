import { CONFIDENT_MATCH_PERCENT, WEAK_MATCH_PERCENT } from '@anouta/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  composeMelodies,
  composePhrases,
  composeTune,
  createNotes,
  trackSynthesizedHum,
} from '../../../test/support/test-tunes';
import { buildMelodyIndex } from './indexing/melody-index';
import { rankMelodies } from './rank-melodies';

const TUNE_COUNT = 100;
const ABSENT_TUNE = composeTune(TUNE_COUNT);
const melodies = composeMelodies(TUNE_COUNT);
const catalogIndex = buildMelodyIndex(melodies);

async function searchHum(notes, options, indexes = [catalogIndex]) {
  return rankMelodies(await trackSynthesizedHum(notes, options), indexes);
}

function expectConfidentMatch([first], expectedId) {
  expect(first?.id).toBe(expectedId);
  expect(first.confidence).toBeGreaterThanOrEqual(CONFIDENT_MATCH_PERCENT);
}

function createRange(min, max) {
  return fc.nat(100).map((percent) => min + ((max - min) * percent) / 100);
}

describe('rankMelodies', () => {
  it.each([
    ['in any key', { transposeSemitones: createRange(-18, 12) }],
    [
      'at half to double the written tempo',
      { tempoRatio: createRange(-1, 1).map((power) => 2 ** power) },
    ],
    ['from very quiet to clipped', { gain: createRange(-3, 1).map((power) => 10 ** power) }],
    ['from any point', { startSeconds: createRange(0, 17) }],
  ])('finds a tune hummed %s', async (_, optionRanges) => {
    const property = fc.asyncProperty(
      fc.nat(TUNE_COUNT - 1),
      fc.record(optionRanges),
      async (seed, options) => {
        expectConfidentMatch(
          await searchHum(composeTune(seed), { seed, ...options }),
          `tune-${seed}`,
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  it.each([
    ['repeats a phrase', [1, 2, 2]],
    ['leaves out a phrase', [1, 2, 4]],
    ['runs from the end into the next verse', [7, 0]],
  ])('finds a tune when the singer %s', async (_, phraseOrder) => {
    const phrases = composePhrases(3);
    const notes = createNotes(phraseOrder.flatMap((phrase) => phrases[phrase]));

    expectConfidentMatch(await searchHum(notes), 'tune-3');
  });

  it('finds a tune across a long pause', async () => {
    const notes = composeTune(4).map((note, index) => ({
      ...note,
      startSeconds: note.startSeconds + (index >= 8 ? 3 : 0),
    }));

    expectConfidentMatch(await searchHum(notes), 'tune-4');
  });

  it('finds a tune whose intervals are compressed', async () => {
    const notes = composeTune(5).map((note) => ({ ...note, pitch: 60 + 0.7 * (note.pitch - 60) }));

    expectConfidentMatch(await searchHum(notes), 'tune-5');
  });

  it('finds a tune when the singer drops an octave halfway', async () => {
    const notes = composeTune(6).map((note, index) => ({
      ...note,
      pitch: note.pitch - (index >= 12 ? 12 : 0),
    }));

    expectConfidentMatch(await searchHum(notes), 'tune-6');
  });

  it.each([1, 3, TUNE_COUNT])(
    'gives an absent tune at most a weak match among %i tunes',
    async (count) => {
      const [first] = await searchHum(ABSENT_TUNE, {}, [
        buildMelodyIndex(melodies.slice(0, count)),
      ]);

      expect(first?.confidence ?? 0).toBeLessThan(WEAK_MATCH_PERCENT);
    },
  );

  it('splits the confidence between two ids with the same notes', async () => {
    const index = buildMelodyIndex([...melodies, { id: 'copy', notes: composeTune(7) }]);
    const [first, second] = await searchHum(composeTune(7), {}, [index]);

    expect([first.confidence, second.confidence]).toEqual([50, 50]);
  });

  it('does not split the confidence between a score and a take of one id', async () => {
    const take = {
      id: 'tune-7',
      pitchLine: await trackSynthesizedHum(composeTune(7), { seed: 2 }),
    };

    expect(await searchHum(composeTune(7), {}, [catalogIndex, buildMelodyIndex([take])])).toEqual([
      { id: 'tune-7', confidence: 99 },
    ]);
  });

  it('finds a take from a hum in another key and tempo', async () => {
    const take = { id: 'taught', pitchLine: await trackSynthesizedHum(ABSENT_TUNE, { seed: 2 }) };
    const options = { transposeSemitones: -9, tempoRatio: 0.8 };

    expectConfidentMatch(
      await searchHum(ABSENT_TUNE, options, [catalogIndex, buildMelodyIndex([take])]),
      'taught',
    );
  });

  it('does not depend on the order of the melodies', async () => {
    const pitchLine = await trackSynthesizedHum(composeTune(8), {
      imperfection: 2,
      durationSeconds: 3,
    });
    const expected = rankMelodies(pitchLine, [catalogIndex]);

    expect(expected.length).toBeGreaterThan(1);
    expect(rankMelodies(pitchLine, [buildMelodyIndex(melodies.toReversed())])).toEqual(expected);
  });

  it('finds nothing in an empty index', async () => {
    expect(await searchHum(composeTune(1), {}, [buildMelodyIndex([])])).toEqual([]);
  });

  it('returns valid confidences for arbitrary pitch lines as hum and take', () => {
    const run = fc.tuple(fc.oneof(fc.constant(0), fc.nat(12_700)), fc.nat(25));
    const pitchLines = fc
      .array(run, { maxLength: 60, size: 'max' })
      .map((runs) => runs.flatMap(([cents, length]) => Array(length).fill(cents)));
    const property = fc.property(pitchLines, pitchLines, (hum, pitchLine) => {
      const candidates = rankMelodies(hum, [
        catalogIndex,
        buildMelodyIndex([{ id: 'take', pitchLine }]),
      ]);

      expect(candidates.filter(({ confidence }) => !(confidence >= 1 && confidence <= 99))).toEqual(
        [],
      );
    });
    fc.assert(property, { seed: 1, numRuns: 40, examples: [[[], []]] });
  });
});
