import { expect, test } from 'vitest';
import { selectSongCandidates } from './song-candidates';

const listSongs = (tuneId) => (tuneId === 'a' ? ['a1', 'a2', 'a3', 'a4', 'a5', 'a6'] : [tuneId]);

function selectSongs(confidences) {
  const tunes = Object.entries(confidences).map(([id, confidence]) => ({ id, confidence }));
  return selectSongCandidates(tunes, listSongs).map(({ song }) => song);
}

test("a single tune's songs fill the list, each with the full confidence", () => {
  expect(selectSongCandidates([{ id: 'a', confidence: 90 }], listSongs)).toEqual(
    ['a1', 'a2', 'a3', 'a4', 'a5'].map((song) => ({ song, confidence: 90 })),
  );
});

test("one tune's songs do not displace a plausible tune", () => {
  expect(selectSongs({ a: 40, b: 20, c: 15, d: 10 })).toEqual(['a1', 'a2', 'b', 'c', 'd']);
});

test("implausible tunes do not displace the best tune's first three songs", () => {
  expect(selectSongs({ a: 90, b: 3, c: 2, d: 1, e: 1 })).toEqual(['a1', 'a2', 'a3', 'b', 'c']);
});
