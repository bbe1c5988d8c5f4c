import type { Song } from '@anouta/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../stores/preferences-store';

export interface SongText {
  title: string;
  /** Empty when unknown. */
  artist: string;
  /** The artist and the year, as far as they are known. */
  byline: string;
}

export function useSongText(song: Song): SongText {
  const { t } = useTranslation();
  const isEnglish = useLanguage() === 'en';
  const title = (isEnglish && song.titleEn) || song.title;
  const artist = (isEnglish && song.artistEn) || song.artist;
  const { year } = song;
  if (year === null) return { title, artist, byline: artist };
  return { title, artist, byline: t(artist ? 'byline' : 'year', { artist, year }) };
}
