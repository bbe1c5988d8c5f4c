import { LIMITS, type AlbumEntry, type AlbumPage, type Reaction } from '@anouta/core';
import { getFailureReason } from '../errors/app-error';
import { sendRequest } from './api-client';

export function fetchAlbumPage(cursor: string | null, signal: AbortSignal): Promise<AlbumPage> {
  return sendRequest({ url: '/albums', params: { cursor, limit: LIMITS.maxPageSize }, signal });
}

/** Resolves to null when the song is not in the album. */
export async function fetchAlbumEntry(
  songId: string,
  signal: AbortSignal,
): Promise<AlbumEntry | null> {
  try {
    return await sendRequest<AlbumEntry>({ url: `/albums/${songId}`, signal });
  } catch (error) {
    if (getFailureReason(error) === 'not_found') return null;
    throw error;
  }
}

export function putAlbumEntry(songId: string): Promise<AlbumEntry> {
  return sendRequest({ method: 'PUT', url: `/albums/${songId}` });
}

export function deleteAlbumEntry(songId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/albums/${songId}` });
}

/** A repeated request resolves to the stored reaction, whose note may differ. */
export function postReaction(
  { id, songId, type, at, note }: Reaction,
  signal: AbortSignal,
): Promise<Reaction> {
  const data = { id, type, at, note };
  return sendRequest({ method: 'POST', url: `/albums/${songId}/reactions`, data, signal });
}

export function patchReactionNote({ id, note }: Reaction, signal: AbortSignal): Promise<Reaction> {
  return sendRequest({ method: 'PATCH', url: `/reactions/${id}`, data: { note }, signal });
}

export function deleteReaction({ id }: Reaction, signal: AbortSignal): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/reactions/${id}`, signal });
}
