import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import type { Media } from '../http/send-media';
import { findMedia, findMediaSources, type MediaSources } from './media-queries';
import type { Previews } from './preview-service';

/** Stored bytes, or the address at which the operator hosts them. */
export type SongMedia = Media | { url: string };

/** An imported preview takes precedence over a rendering of the melody. */
export async function getPreview(
  database: Database,
  previews: Previews,
  songId: string,
): Promise<SongMedia> {
  const { previewUrl, previewMediaId, melodyId, renderingId } = await requireMediaSources(
    database,
    songId,
  );
  const imported = await findImportedMedia(database, previewUrl, previewMediaId);
  if (imported) return imported;
  if (melodyId && renderingId) return previews.getRendering(melodyId, renderingId);
  throw new ApiError('not_found', `The song "${songId}" has no preview.`);
}

export async function getArtwork(database: Database, songId: string): Promise<SongMedia> {
  const { artworkUrl, artworkMediaId } = await requireMediaSources(database, songId);
  const imported = await findImportedMedia(database, artworkUrl, artworkMediaId);
  if (!imported) throw new ApiError('not_found', `The song "${songId}" has no artwork.`);
  return imported;
}

async function requireMediaSources(database: Database, songId: string): Promise<MediaSources> {
  const sources = await findMediaSources(database, songId);
  if (!sources) throw new ApiError('song_not_found', `No catalog song has the id "${songId}".`);
  return sources;
}

async function findImportedMedia(
  database: Database,
  url: string | null,
  mediaId: string | null,
): Promise<SongMedia | undefined> {
  if (url) return { url };
  return mediaId ? findMedia(database, mediaId) : undefined;
}
