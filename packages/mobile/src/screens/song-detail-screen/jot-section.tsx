import { REACTION_TYPES, type ReactionType, type Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { REACTION_ICONS } from '../../components/reactions/reaction-icons';
import { RefusalNotice } from '../../components/reactions/refusal-notice';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { useAppNavigation } from '../../navigation/routes';
import { useHasPlan } from '../../stores/account-store';
import { AlbumStatus } from './album-status';
import type { Jot } from './use-jot';
import { usePlanGuard } from './use-plan-guard';

export function JotSection({ song, jot }: { song: Song; jot: Jot }): ReactNode {
  const { t } = useTranslation('jot');
  const navigation = useAppNavigation();
  const runWithPlan = usePlanGuard();
  const hasPlan = useHasPlan();
  return (
    <Section title={t('title')}>
      <View className="flex-row flex-wrap gap-2">
        {REACTION_TYPES.map((type) => (
          <ReactionButton
            key={type}
            type={type}
            isLatest={type === jot.latestReaction?.type}
            onPress={() => runWithPlan(() => jot.jotReaction(type))}
          />
        ))}
      </View>
      <RefusalNotice
        songId={song.id}
        onReview={() => navigation.navigate('SongHistory', { song })}
      />
      <AlbumStatus song={song} />
      {!hasPlan && <Text variant="caption">{t('premiumHint')}</Text>}
    </Section>
  );
}

interface ReactionButtonProps {
  type: ReactionType;
  isLatest: boolean;
  onPress: () => void;
}

function ReactionButton({ type, isLatest, onPress }: ReactionButtonProps): ReactNode {
  const { t } = useTranslation('jot');
  const label = t(`reactions.${type}`);
  // The fifth button has a row of the grid to itself.
  const gridLayout =
    type === 'no_response' ? 'basis-full flex-row justify-center gap-2' : 'basis-2/5 flex-col';
  const layout = useIsStackedLayout() ? 'basis-full flex-row gap-2 px-3' : gridLayout;
  const surface = isLatest ? 'border-memory bg-memory' : 'border-control bg-input';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-target grow items-center rounded-dialog border py-2 active:opacity-70 ${layout} ${surface}`}
    >
      <Icon name={REACTION_ICONS[type]} size={28} color={isLatest ? 'inverse' : 'memory'} />
      <Text variant="caption" color={isLatest ? 'inverse' : 'primary'} isBold className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
