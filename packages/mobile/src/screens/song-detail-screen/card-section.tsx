import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { MemoryCardPanel } from '../../components/memory-card';
import { useAppNavigation } from '../../navigation/routes';

export function CardSection({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation('memoryCard');
  const navigation = useAppNavigation();
  return (
    <MemoryCardPanel songId={song.id}>
      <Button
        label={t('open')}
        icon="maximize-2"
        variant="secondary"
        onPress={() => navigation.navigate('MemoryCard', { song })}
      />
    </MemoryCardPanel>
  );
}
