import type { Song, SongList } from '@anouta/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useEraSongs } from '../../services/api/song-queries';

export interface EraFilter {
  /** Null for every year. */
  year: number | null;
  isPlayableOnly: boolean;
}

type EraItem = { type: 'year'; year: number } | { type: 'song'; song: Song };

interface EraHits {
  query: UseQueryResult<SongList>;
  items: EraItem[];
  filter: EraFilter;
  setFilter: (filter: EraFilter) => void;
}

export function useEraHits(birthYear: number): EraHits {
  const query = useEraSongs(birthYear);
  const [filter, setFilter] = useState<EraFilter>({ year: null, isPlayableOnly: false });
  const items = useMemo(
    () => insertYearHeadings(query.data?.songs.filter((song) => matchesFilter(song, filter)) ?? []),
    [query.data, filter],
  );
  return { query, items, filter, setFilter };
}

function matchesFilter(song: Song, { year, isPlayableOnly }: EraFilter): boolean {
  if (year !== null && song.year !== year) return false;
  return !isPlayableOnly || song.previewUrl !== null;
}

/** `songs` is ordered by year. */
function insertYearHeadings(songs: Song[]): EraItem[] {
  const items: EraItem[] = [];
  let currentYear: number | null = null;
  for (const song of songs) {
    if (song.year !== null && song.year !== currentYear) {
      currentYear = song.year;
      items.push({ type: 'year', year: song.year });
    }
    items.push({ type: 'song', song });
  }
  return items;
}
