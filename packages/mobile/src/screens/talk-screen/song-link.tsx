import type { SongSummary } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/icon';
import { Sleeve } from '../../components/sleeve';
import { Text } from '../../components/text';
import { useSongText } from '../../hooks/use-song-text';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { useOpenSong } from '../../navigation/routes';
import { resolveSong } from '../../stores/album-store';

const SLEEVE_SIZE = 52;

export function SongLink({ summary }: { summary: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const openSong = useOpenSong();
  const isStacked = useIsStackedLayout();
  const song = resolveSong(summary);
  const { title } = useSongText(song);
  return (
    <Pressable
      role="button"
      aria-label={t('player.openSong', { title })}
      onPress={() => openSong(resolveSong(summary))}
      className={`gap-3 rounded-card border border-control bg-input p-2 active:opacity-70 ${isStacked ? 'flex-col' : 'flex-row items-center'}`}
    >
      <Sleeve song={song} size={SLEEVE_SIZE} />
      <Text variant="label" className="shrink grow">
        {title}
      </Text>
      {!isStacked && <Icon name="chevron-right" color="secondary" />}
    </Pressable>
  );
}
