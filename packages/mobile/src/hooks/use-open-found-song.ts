import type { Song } from '@anouta/core';
import { useOpenSong } from '../navigation/routes';
import { offerLatestHum } from '../stores/hum-store';

/** Opens a song that the family searched for, which may be the one that the latest hum missed. */
export function useOpenFoundSong(): (song: Song) => void {
  const openSong = useOpenSong();
  return (song) => {
    offerLatestHum(song.id);
    openSong(song);
  };
}
