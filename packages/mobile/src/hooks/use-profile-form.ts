import {
  birthYearSchema,
  LIMITS,
  nameSchema,
  parseYear,
  type Person,
  type Region,
} from '@anouta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export type Profile = Omit<Person, 'textScale'>;

interface ProfileDraft {
  name: string;
  birthYear: string;
  hometownRegion: Region | null;
  youthRegion: Region | null;
}

export interface ProfileForm {
  draft: ProfileDraft;
  /** The typed birth year as a Western year, when it is valid. */
  birthYear: number | null;
  /** Empty until the first call of `validateProfile`. */
  errors: Partial<Record<keyof ProfileDraft, string>>;
  updateDraft: (changes: Partial<ProfileDraft>) => void;
  /** Returns the profile, or null after revealing the errors. */
  validateProfile: () => Profile | null;
}

export function useProfileForm(initialProfile?: Profile): ProfileForm {
  const { t } = useTranslation('profile');
  const [wasValidated, setWasValidated] = useState(false);
  const [draft, setDraft] = useState<ProfileDraft>({
    name: initialProfile?.name ?? '',
    birthYear: String(initialProfile?.birthYear ?? ''),
    hometownRegion: initialProfile?.hometownRegion ?? null,
    youthRegion: initialProfile?.youthRegion ?? null,
  });

  const name = nameSchema.safeParse(draft.name).data ?? null;
  const typedYear = parseYear(draft.birthYear);
  const birthYear = birthYearSchema.safeParse(typedYear).data ?? null;
  const { hometownRegion, youthRegion } = draft;

  function getErrors(): ProfileForm['errors'] {
    const errors: ProfileForm['errors'] = {};
    if (name === null) errors.name = t('nameError', { max: LIMITS.maxNameLength });
    if (typedYear === null) {
      errors.birthYear = t('birthYearUnreadable');
    } else if (birthYear === null) {
      errors.birthYear = t('birthYearRange', {
        min: LIMITS.minBirthYear,
        max: LIMITS.maxBirthYear,
      });
    }
    if (hometownRegion === null) errors.hometownRegion = t('hometownError');
    return errors;
  }

  return {
    draft,
    birthYear,
    errors: wasValidated ? getErrors() : {},
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    validateProfile() {
      setWasValidated(true);
      if (name === null || birthYear === null || hometownRegion === null) return null;
      return { name, birthYear, hometownRegion, youthRegion };
    },
  };
}
