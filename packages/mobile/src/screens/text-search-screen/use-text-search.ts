import { countCharacters, LIMITS, type SongMatch, type SongMatchList } from '@anouta/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useSongSearch } from '../../services/api/song-queries';

const DEBOUNCE_MS = 150;

interface TextSearch {
  /** The text being searched for. Empty when the input is blank or too long. */
  query: string;
  inputError: string | null;
  search: UseQueryResult<SongMatchList>;
  matches: SongMatch[];
  setInput: (input: string) => void;
}

export function useTextSearch(): TextSearch {
  const { t } = useTranslation('textSearch');
  const [input, setInput] = useState('');
  const debouncedInput = useDebouncedValue(input.trim(), DEBOUNCE_MS);

  const isTooLong = countCharacters(debouncedInput) > LIMITS.maxQueryLength;
  const query = isTooLong ? '' : debouncedInput;
  const search = useSongSearch(query);
  const matches = query === '' ? [] : (search.data?.songs ?? []);
  useAnnouncement(matches.length > 0 ? t('matchCount', { count: matches.length }) : null);

  const inputError = isTooLong ? t('tooLong', { max: LIMITS.maxQueryLength }) : null;
  return { query, inputError, search, matches, setInput };
}
