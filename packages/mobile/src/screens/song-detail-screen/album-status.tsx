import type { Song } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Icon } from '../../components/icon';
import { IconLabel } from '../../components/icon-label';
import { SYNC_STATE_ICONS } from '../../components/reactions/reaction-icons';
import { ReactionTally } from '../../components/reactions/reaction-tally';
import { Text } from '../../components/text';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { useAppNavigation } from '../../navigation/routes';
import { getFailureReason } from '../../services/errors/app-error';
import { saveToAlbum } from '../../stores/album-actions';
import { useAlbumItem } from '../../stores/queue-overlay';
import { useHasLocalReaction } from '../../stores/reaction-queue-store';
import { showSuccessToast } from '../../stores/toast-store';
import { usePlanGuard } from './use-plan-guard';

/** "Save to album", or the link to the reactions of a song that is saved. */
export function AlbumStatus({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['album', 'jot', 'songHistory']);
  const navigation = useAppNavigation();
  const item = useAlbumItem(song.id);
  const hasLocalReaction = useHasLocalReaction(song.id);
  if (!item) return <SaveButton songId={song.id} />;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('SongHistory', { song })}
        className="min-h-target flex-row items-center gap-1 rounded-card border border-control bg-card py-3 pl-4 pr-2 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant="label">{t('songHistory:title')}</Text>
          <ReactionTally counts={item.reactionCounts} />
        </View>
        <Icon name="chevron-right" color="secondary" />
      </Pressable>
      {hasLocalReaction ? (
        <IconLabel icon={SYNC_STATE_ICONS.local} label={t('jot:syncState.local')} />
      ) : (
        <IconLabel icon="disc" label={t('inAlbum')} />
      )}
    </>
  );
}

function SaveButton({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation('album');
  const openPaywall = useOpenPaywall();
  const runWithPlan = usePlanGuard();
  const saving = useMutation({
    mutationFn: saveToAlbum,
    onSuccess: () => showSuccessToast(t('saved')),
    onError(error) {
      const reason = getFailureReason(error);
      if (reason === 'plan_required') openPaywall(reason, () => saving.mutate(songId));
    },
  });
  const isShownByPaywall = getFailureReason(saving.error) === 'plan_required';
  const errorMessage = useErrorMessage(isShownByPaywall ? null : saving.error);
  return (
    <>
      <Button
        label={t('save')}
        icon="plus"
        variant="secondary"
        isBusy={saving.isPending}
        onPress={() => runWithPlan(() => saving.mutate(songId))}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
