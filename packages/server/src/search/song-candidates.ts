import { LIMITS } from '@anouta/core';
import type { MelodyCandidate } from '@anouta/melody';

/** A tune at this confidence is listed before any tune gets a second song. */
const PLAUSIBLE_TUNE_PERCENT = 10;
/** This many songs of the best tune take precedence over the implausible tunes. */
const BEST_TUNE_SONG_COUNT = 3;

export interface SongCandidate<Song> {
  song: Song;
  confidence: number;
}

/**
 * Expands ranked tunes into at most `LIMITS.maxCandidates` songs, in the order of the tunes. Each
 * song carries its tune's full confidence. `listSongs` returns a tune's songs, best known first.
 */
export function selectSongCandidates<Song>(
  tunes: MelodyCandidate[],
  listSongs: (tuneId: string) => Song[],
): SongCandidate<Song>[] {
  const candidates = tunes.flatMap(({ id, confidence }, tuneIndex) =>
    listSongs(id).map((song, songIndex) => ({
      song,
      confidence,
      priority: getPriority(confidence, tuneIndex, songIndex),
    })),
  );
  const selected = candidates
    .toSorted((first, second) => first.priority - second.priority)
    .slice(0, LIMITS.maxCandidates);
  return candidates
    .filter((candidate) => selected.includes(candidate))
    .map(({ song, confidence }) => ({ song, confidence }));
}

/** Lower values are selected first. */
function getPriority(confidence: number, tuneIndex: number, songIndex: number): number {
  if (songIndex === 0 && confidence >= PLAUSIBLE_TUNE_PERCENT) return 0;
  if (tuneIndex === 0 && songIndex < BEST_TUNE_SONG_COUNT) return 1;
  return songIndex === 0 ? 2 : 3;
}
