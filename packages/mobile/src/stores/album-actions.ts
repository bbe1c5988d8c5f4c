import { deleteAlbumEntry, putAlbumEntry } from '../services/api/album-api';
import { removeAlbumItem, upsertAlbumItem } from './album-store';
import { refreshAlbumSong } from './album-sync';
import { cancelSongReactions } from './reaction-queue-store';
import { flushReactionQueue } from './reaction-sync';
import { removePosts } from './talk-store';

export async function saveToAlbum(songId: string): Promise<void> {
  upsertAlbumItem(await putAlbumEntry(songId));
  refreshAlbumSong(songId);
}

/** Also removes the song's reactions and their posts. Only the owner may. */
export async function removeFromAlbum(songId: string): Promise<void> {
  await deleteAlbumEntry(songId);
  cancelSongReactions(songId);
  removeAlbumItem(songId);
  removePosts(({ song }) => song?.id === songId);
  flushReactionQueue();
  refreshAlbumSong(songId);
}
