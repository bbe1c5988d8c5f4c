import { LIMITS, nameSchema, normalizeCode } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useProfileForm, type ProfileForm } from '../../hooks/use-profile-form';
import { getFailureReason } from '../../services/errors/app-error';
import { useUser } from '../../stores/account-store';
import { enterFamily } from '../../stores/setup-actions';

export const SETUP_STEPS = ['profile', 'family', 'textSize'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

interface FamilyDraft {
  mode: 'create' | 'join';
  displayName: string;
  inviteCode: string;
}

export interface Setup {
  step: SetupStep;
  profileForm: ProfileForm;
  familyDraft: FamilyDraft;
  familyErrors: Record<'displayName' | 'inviteCode' | 'request', string | null>;
  isSubmitting: boolean;
  submitProfile: () => void;
  skipProfile: () => void;
  returnToProfile: () => void;
  updateFamilyDraft: (changes: Partial<FamilyDraft>) => void;
  submitFamily: () => void;
}

/** Holds the drafts of all steps, so that going back loses nothing. */
export function useSetup(): Setup {
  const { t } = useTranslation(['setup', 'profile']);
  const user = useUser();
  const profileForm = useProfileForm();
  const [formStep, setFormStep] = useState<'profile' | 'family'>('profile');
  const [wasValidated, setWasValidated] = useState(false);
  const [familyDraft, setFamilyDraft] = useState<FamilyDraft>({
    mode: 'create',
    displayName: user.displayName,
    inviteCode: '',
  });
  const submission = useMutation({ mutationFn: enterFamily });
  const requestError = useErrorMessage(submission.error);

  const displayName = nameSchema.safeParse(familyDraft.displayName).data;
  const code = normalizeCode(familyDraft.inviteCode);

  function getFamilyErrors(): Setup['familyErrors'] {
    const isCodeUnknown = getFailureReason(submission.error) === 'invite_code_not_found';
    const nameError = t('profile:nameError', { max: LIMITS.maxNameLength });
    const missingCodeError = wasValidated && !code ? t('family.inviteCodeMissing') : null;
    return {
      displayName: wasValidated && !displayName ? nameError : null,
      inviteCode: isCodeUnknown ? requestError : missingCodeError,
      request: isCodeUnknown ? null : requestError,
    };
  }

  function updateFamilyDraft(changes: Partial<FamilyDraft>): void {
    if (submission.isError) submission.reset();
    setFamilyDraft((current) => ({ ...current, ...changes }));
  }

  function submitFamily(): void {
    setWasValidated(true);
    if (!displayName || submission.isPending) return;
    if (familyDraft.mode === 'join') {
      if (code) submission.mutate({ code, displayName });
      return;
    }
    const person = profileForm.validateProfile();
    if (person) submission.mutate({ person, displayName });
    else setFormStep('profile');
  }

  return {
    step: user.familyId === null ? formStep : 'textSize',
    profileForm,
    familyDraft,
    familyErrors: getFamilyErrors(),
    isSubmitting: submission.isPending,
    submitProfile() {
      if (profileForm.validateProfile()) setFormStep('family');
    },
    skipProfile() {
      updateFamilyDraft({ mode: 'join' });
      setFormStep('family');
    },
    returnToProfile: () => setFormStep('profile'),
    updateFamilyDraft,
    submitFamily,
  };
}
