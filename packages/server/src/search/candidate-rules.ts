import type { Candidate } from '@anouta/core';
import type { MelodyCandidate } from '@anouta/melody';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { findSongRecordings } from '../takes/recording-rules';
import { listTuneSongs } from '../takes/tune-queries';
import { selectSongCandidates } from './song-candidates';

export async function listCandidates(
  context: ServerContext,
  member: Member,
  tunes: MelodyCandidate[],
): Promise<Candidate[]> {
  if (tunes.length === 0) return [];
  const tuneSongs = await listTuneSongs(
    context.database,
    member,
    tunes.map(({ id }) => id),
  );
  const selected = selectSongCandidates(tunes, (id) =>
    tuneSongs.filter(({ tuneId }) => tuneId === id).map(({ song }) => song),
  );
  const recordings = await findSongRecordings(
    context,
    member,
    selected.map(({ song }) => song.id),
  );
  return selected.map(({ song: { id: songId, ...song }, confidence }) => ({
    ...song,
    songId,
    confidence,
    recordingUrl: recordings.get(songId)?.url ?? null,
  }));
}
