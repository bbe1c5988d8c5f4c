import { getEraYears } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { ListScreen } from '../../components/list-screen';
import { QueryState } from '../../components/query-state';
import { RuledHeading } from '../../components/ruled-heading';
import { SongRow } from '../../components/song-row';
import { useEraYear } from '../../hooks/use-era-year';
import { useAppNavigation, useOpenSong } from '../../navigation/routes';
import { useFamily } from '../../stores/account-store';
import { EraFilters } from './era-filters';
import { useEraHits } from './use-era-hits';

export function EraHitsScreen(): ReactNode {
  const { t } = useTranslation('eraHits');
  const navigation = useAppNavigation();
  const openSong = useOpenSong();
  const { name, birthYear } = useFamily().person;
  const { query, items, filter, setFilter } = useEraHits(birthYear);
  const years = getEraYears(birthYear);

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle', { name, ...years })}
      onBack={navigation.goBack}
      header={<EraFilters years={years} filter={filter} onChange={setFilter} />}
      data={items}
      keyExtractor={(item) => (item.type === 'year' ? `year:${item.year}` : item.song.id)}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'year' ? (
          <YearHeading year={item.year} age={item.year - birthYear} />
        ) : (
          <SongRow song={item.song} onPress={openSong} />
        )
      }
      ListEmptyComponent={
        <QueryState query={query}>
          <EmptyState icon="music" message={t('empty')} />
        </QueryState>
      }
    />
  );
}

function YearHeading({ year, age }: { year: number; age: number }): ReactNode {
  const { t } = useTranslation('eraHits');
  const eraYear = useEraYear(year);
  return (
    <View className="pb-1 pt-5">
      <RuledHeading title={t('yearHeading', { year, eraYear, age })} />
    </View>
  );
}
