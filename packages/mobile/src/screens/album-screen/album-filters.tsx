import { REACTION_TYPES, type ReactionType } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/chip';
import { REACTION_ICONS } from '../../components/reactions/reaction-icons';

interface AlbumFiltersProps {
  filter: ReactionType | null;
  onChange: (filter: ReactionType | null) => void;
}

export function AlbumFilters({ filter, onChange }: AlbumFiltersProps): ReactNode {
  const { t } = useTranslation(['album', 'jot']);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter')}
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      <Chip label={t('all')} isSelected={filter === null} onPress={() => onChange(null)} />
      {REACTION_TYPES.map((type) => (
        <Chip
          key={type}
          icon={REACTION_ICONS[type]}
          label={t(`jot:reactions.${type}`)}
          isSelected={type === filter}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}
