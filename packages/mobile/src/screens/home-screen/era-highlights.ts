import type { Song } from '@anouta/core';

/**
 * Picks up to `count` songs that span the era: half of them playable where possible, and the
 * rest the best-known song of a year. `songs` is ordered by year, best known first.
 */
export function selectEraHighlights(songs: Song[], count: number): Song[] {
  const playableSongs = songs.filter((song) => song.previewUrl !== null);
  const playablePicks = sampleEvenly(selectFirstOfEachYear(playableSongs), Math.ceil(count / 2));
  const topHits = selectFirstOfEachYear(songs).filter((song) => !playablePicks.includes(song));
  const picks = new Set([...playablePicks, ...sampleEvenly(topHits, count - playablePicks.length)]);
  return songs.filter((song) => picks.has(song));
}

function selectFirstOfEachYear(songs: Song[]): Song[] {
  return songs.filter((song, index) => index === 0 || song.year !== songs[index - 1].year);
}

function sampleEvenly(songs: Song[], count: number): Song[] {
  if (songs.length <= count) return songs;
  const step = songs.length / count;
  return Array.from({ length: count }, (_, index) => songs[Math.floor((index + 0.5) * step)]);
}
