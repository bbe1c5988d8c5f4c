import type { PitchLine, Song } from '@anouta/core';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useAppNavigation } from '../../navigation/routes';
import { addSungTake } from '../../services/api/take-queries';
import { stopTrack } from '../../stores/player-store';
import { showSuccessToast } from '../../stores/toast-store';

/** A take that has been analysed but not saved. `takeId` makes a repeated save idempotent. */
export interface DraftTake {
  takeId: string;
  clipUri: string;
  pitchLine: PitchLine;
}

interface TakeReviewState {
  isSaving: boolean;
  saveError: string | null;
  saveTake: (keepRecording: boolean) => void;
  isExitPending: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
}

/** Saving closes the screen. Any other way of closing it needs `confirmExit`. */
export function useTakeReview(song: Song, { takeId, clipUri }: DraftTake): TakeReviewState {
  const { t } = useTranslation('teach');
  const navigation = useAppNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const saving = useMutation({
    mutationFn: (keepRecording: boolean) =>
      addSungTake(song.id, { takeId, clipUri, keepRecording }),
    onSuccess: () => showSuccessToast(t('review.saved')),
  });
  const saveError = useErrorMessage(saving.error);

  usePreventRemove(!saving.isSuccess, ({ data }) => {
    // The upload cannot be withdrawn, so its outcome is awaited.
    if (!saving.isPending) setExitAction(data.action);
  });

  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  // The clip's file is deleted after the review.
  useEffect(() => stopTrack, []);

  return {
    isSaving: saving.isPending,
    saveError,
    saveTake: saving.mutate,
    isExitPending: exitAction !== null,
    confirmExit() {
      setExitAction(null);
      if (exitAction) navigation.dispatch(exitAction);
    },
    cancelExit: () => setExitAction(null),
  };
}
