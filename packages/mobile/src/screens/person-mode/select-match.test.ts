import type { Candidate } from '@anouta/core';
import { expect, test } from 'vitest';
import { selectMatch } from './select-match';

const CANDIDATE = {
  songId: 'furusato',
  confidence: 90,
  genre: 'shoka',
  isHidden: false,
} as Candidate;

test('the top candidate is the match', () => {
  expect(selectMatch([CANDIDATE, { ...CANDIDATE, songId: 'momiji' }])).toBe(CANDIDATE);
});

test.each([
  ['weak', { confidence: 49 }],
  ['hidden', { isHidden: true }],
  ['military', { genre: 'military' }],
] as const)('a %s top candidate is not offered, nor is its runner-up', (_name, fields) => {
  expect(selectMatch([{ ...CANDIDATE, ...fields }, CANDIDATE])).toBeNull();
});
