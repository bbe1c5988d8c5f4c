import { LANGUAGES, LIMITS, REGIONS } from '@anouta/core';
import { checkCard } from '@anouta/server/cards/check/check-card';
import { createCardInput } from '@anouta/server/cards/writing/card-input';
import { getCardSetting } from '@anouta/server/cards/writing/card-setting';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTemplateDraft } from './template-text-generator';

const CURRENT_YEAR = 2030;
const RUN_OPTIONS = { seed: 1, numRuns: 500, unbiased: true };

/** The inputs of a song's first card and its three regenerations. */
const cardInputsArbitrary = fc
  .record({
    birthYear: fc.integer({ min: LIMITS.minBirthYear, max: LIMITS.maxBirthYear }),
    hometownRegion: fc.constantFrom(...REGIONS),
    songYear: fc.option(fc.integer({ min: 1900, max: CURRENT_YEAR })),
    id: fc.uuid(),
    title: fc.string({
      unit: 'grapheme',
      minLength: 1,
      maxLength: LIMITS.maxSongTextLength,
      size: 'max',
    }),
    language: fc.constantFrom(...LANGUAGES),
  })
  .map(({ birthYear, hometownRegion, songYear, id, title, language }) => {
    const setting = getCardSetting(
      { birthYear, hometownRegion, youthRegion: null },
      songYear,
      CURRENT_YEAR,
    );
    return [0, 1, 2, 3].map((version) =>
      createCardInput({ id, title, titleEn: null }, setting, language, version),
    );
  });

test('the template card passes the check for any person, song and regeneration', () => {
  fc.assert(
    fc.property(cardInputsArbitrary, (inputs) => {
      expect(inputs.flatMap((input) => checkCard(createTemplateDraft(input), input))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('no regeneration repeats a fact, for any person and song', () => {
  fc.assert(
    fc.property(cardInputsArbitrary, (inputs) => {
      const texts = inputs
        .flatMap(({ yearFacts, placeFacts }) => [...yearFacts, ...placeFacts])
        .map(({ text }) => text);
      expect(texts).toEqual([...new Set(texts)]);
    }),
    RUN_OPTIONS,
  );
});
