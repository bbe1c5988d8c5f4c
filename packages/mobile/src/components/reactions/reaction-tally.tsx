import { REACTION_TYPES } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReactionCounts } from '../../stores/album-store';
import { Icon } from '../icon';
import { Text } from '../text';
import { REACTION_ICONS } from './reaction-icons';

/** An icon and a count for each reaction that a song has had. */
export function ReactionTally({ counts }: { counts: ReactionCounts }): ReactNode {
  const { t } = useTranslation('jot');
  const types = REACTION_TYPES.filter((type) => counts[type] > 0);
  if (types.length === 0) return null;
  const labels = types.map((type) =>
    t('reactionCount', { reaction: t(`reactions.${type}`), total: counts[type] }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={labels.join(', ')}
      className="flex-row flex-wrap gap-x-3.5 pt-1"
    >
      {types.map((type, index) => (
        // An index key lets a recycled row reuse these views.
        <View key={index} className="flex-row items-center gap-1">
          <Icon name={REACTION_ICONS[type]} size={22} color="memory" />
          <Text variant="caption" color="memory" isBold>
            {counts[type]}
          </Text>
        </View>
      ))}
    </View>
  );
}
