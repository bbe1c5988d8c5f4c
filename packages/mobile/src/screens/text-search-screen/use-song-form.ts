import {
  createFamilySongRequestSchema,
  LIMITS,
  parseYear,
  type CreateFamilySongRequest,
} from '@anouta/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface SongDraft {
  title: string;
  artist: string;
  year: string;
}

interface SongForm {
  draft: SongDraft;
  /** Empty until the first call of `validateSong`. */
  errors: Partial<SongDraft>;
  updateDraft: (changes: Partial<SongDraft>) => void;
  /** Returns the request, or null after revealing the errors. */
  validateSong: () => CreateFamilySongRequest | null;
}

export function useSongForm(initialTitle: string): SongForm {
  const { t } = useTranslation('teach');
  const [songId] = useState(randomUUID);
  const [wasValidated, setWasValidated] = useState(false);
  const [draft, setDraft] = useState<SongDraft>({ title: initialTitle, artist: '', year: '' });

  // The schema accepts null as "unknown", and rejects NaN.
  const year = draft.year.trim() === '' ? null : (parseYear(draft.year) ?? NaN);
  const result = createFamilySongRequestSchema.safeParse({ ...draft, id: songId, year });

  function getErrors(): SongForm['errors'] {
    const invalidFields = new Set(result.error?.issues.map(({ path }) => path[0]));
    const tooLongMessage = t('addSong.tooLong', { max: LIMITS.maxSongTextLength });
    const errors: SongForm['errors'] = {};
    if (invalidFields.has('title')) {
      errors.title = draft.title.trim() === '' ? t('addSong.titleMissing') : tooLongMessage;
    }
    if (invalidFields.has('artist')) errors.artist = tooLongMessage;
    if (invalidFields.has('year')) errors.year = t('addSong.yearInvalid');
    return errors;
  }

  return {
    draft,
    errors: wasValidated ? getErrors() : {},
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    validateSong() {
      setWasValidated(true);
      return result.data ?? null;
    },
  };
}
