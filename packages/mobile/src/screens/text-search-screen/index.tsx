import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/empty-state';
import { ErrorText } from '../../components/error-text';
import { ListScreen } from '../../components/list-screen';
import { QueryState } from '../../components/query-state';
import { SongRow } from '../../components/song-row';
import { Text } from '../../components/text';
import { useOpenFoundSong } from '../../hooks/use-open-found-song';
import { useAppNavigation } from '../../navigation/routes';
import { AddSongPrompt } from './add-song-prompt';
import { SearchField } from './search-field';
import { useTextSearch } from './use-text-search';

export function TextSearchScreen(): ReactNode {
  const { t } = useTranslation(['textSearch', 'common']);
  const navigation = useAppNavigation();
  const openSong = useOpenFoundSong();
  const { query, inputError, search, matches, setInput } = useTextSearch();

  return (
    <ListScreen
      title={t('common:searchByWords')}
      onBack={navigation.goBack}
      header={
        <>
          <SearchField isLoading={search.isFetching} onChangeText={setInput} />
          <ErrorText message={inputError} />
        </>
      }
      keyboardDismissMode="on-drag"
      data={matches}
      keyExtractor={(song) => song.id}
      renderItem={({ item: { matchedLyric, ...song } }) => (
        <SongRow song={song} onPress={openSong}>
          {matchedLyric !== null && (
            <Text variant="caption" color="content">
              {t('matchedLyric', { lyric: matchedLyric })}
            </Text>
          )}
        </SongRow>
      )}
      ListEmptyComponent={
        query === '' ? (
          <EmptyState icon="search" message={t('prompt')} detail={t('examples')} />
        ) : (
          <QueryState query={search}>
            <EmptyState icon="music" message={t('noMatches')} detail={t('noMatchesHint')} />
          </QueryState>
        )
      }
      ListFooterComponent={query !== '' && search.data ? <AddSongPrompt query={query} /> : null}
    />
  );
}
