import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/icon-label';
import { SYNC_STATE_ICONS } from '../../components/reactions/reaction-icons';
import { ReactionTally } from '../../components/reactions/reaction-tally';
import { SongRow } from '../../components/song-row';
import { useOpenSong } from '../../navigation/routes';
import type { AlbumItem } from '../../stores/album-store';
import { useHasLocalReaction } from '../../stores/reaction-queue-store';

export const AlbumRow = memo(function AlbumRow({
  item: { song, reactionCounts },
}: {
  item: AlbumItem;
}): ReactNode {
  const { t } = useTranslation('jot');
  const openSong = useOpenSong();
  const hasLocalReaction = useHasLocalReaction(song.id);
  return (
    <SongRow song={song} onPress={openSong}>
      <ReactionTally counts={reactionCounts} />
      {hasLocalReaction && <IconLabel icon={SYNC_STATE_ICONS.local} label={t('syncState.local')} />}
    </SongRow>
  );
});
