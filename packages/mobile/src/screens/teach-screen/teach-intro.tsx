import { LIMITS, type Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Sleeve } from '../../components/sleeve';
import { Text } from '../../components/text';
import { useArtworkSize } from '../../hooks/use-artwork-size';
import { useSongText } from '../../hooks/use-song-text';
import { useAppNavigation } from '../../navigation/routes';

const SLEEVE_HEIGHT_RATIO = 0.24;

export function TeachIntro({ song, onStart }: { song: Song; onStart: () => void }): ReactNode {
  const { t } = useTranslation('teach');
  const navigation = useAppNavigation();
  const sleeveSize = useArtworkSize(SLEEVE_HEIGHT_RATIO);
  const { title } = useSongText(song);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={<Button label={t('intro.start')} icon="mic" onPress={onStart} />}
    >
      <View className="gap-2">
        <Text>
          {t('intro.instruction', { min: LIMITS.minTakeSeconds, max: LIMITS.maxTakeSeconds })}
        </Text>
        <Text variant="caption">{t('intro.hint')}</Text>
      </View>
      <View className="grow items-center justify-center gap-4">
        <Sleeve song={song} size={sleeveSize} />
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      </View>
    </Screen>
  );
}
