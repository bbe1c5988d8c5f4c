import type { YearRange } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/chip';
import type { EraFilter } from './use-era-hits';

interface EraFiltersProps {
  years: YearRange;
  filter: EraFilter;
  onChange: (filter: EraFilter) => void;
}

export function EraFilters({ years: { from, to }, filter, onChange }: EraFiltersProps): ReactNode {
  const { t } = useTranslation('eraHits');
  const yearOptions = [null, ...Array.from({ length: to - from + 1 }, (_, index) => from + index)];
  return (
    <View className="gap-2">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('yearFilter')}
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-gutter"
      >
        {yearOptions.map((year) => (
          <Chip
            key={year ?? 'all'}
            label={year === null ? t('allYears') : String(year)}
            isSelected={year === filter.year}
            onPress={() => onChange({ ...filter, year })}
          />
        ))}
      </ScrollView>
      <View className="flex-row">
        <Chip
          role="checkbox"
          icon={filter.isPlayableOnly ? 'check-square' : 'square'}
          label={t('playableOnly')}
          isSelected={filter.isPlayableOnly}
          onPress={() => onChange({ ...filter, isPlayableOnly: !filter.isPlayableOnly })}
        />
      </View>
    </View>
  );
}
