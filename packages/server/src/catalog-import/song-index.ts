import { foldText } from '../catalog/fold-text';

import type { CatalogSong, SongFields } from './import-model';
import { listTypoKeys } from './typo-keys';

/**
 * - `exact`: the row's title folds to the song's title, reading, English title or an alias.
 * - `variant`: they differ by a subtitle in brackets, or only the row's reading matches.
 * - `typo`: they differ by one character.
 */
export type TitleMatch = 'exact' | 'variant' | 'typo';

const SUBTITLE = /[(（][^)）]*[)）]/g;
const MIN_TYPO_KEY_LENGTH = 3;
/** Weakest first, so that a stronger match of the same song replaces a weaker one. */
const TITLE_MATCHES: TitleMatch[] = ['typo', 'variant', 'exact'];

const KEY_FUNCTIONS: Record<TitleMatch, (title: string) => string[]> = {
  exact: (title) => [foldTitle(title)],
  variant: (title) => [foldTitle(title.replace(SUBTITLE, '') || title)],
  typo: (title) => listTypoKeys(foldTitle(title), MIN_TYPO_KEY_LENGTH),
};

/** The catalog as an import sees it, the songs that it has added so far included. */
export class SongIndex {
  private readonly songsById = new Map<string, CatalogSong>();
  private readonly songsByKey = new Map<string, Set<CatalogSong>>();

  /** Call it again after a song's title or reading has changed. */
  addSong(song: CatalogSong): void {
    this.songsById.set(song.id, song);
    // Only built-in titles are spelled by someone other than the operator.
    for (const titleMatch of song.isBuiltIn ? TITLE_MATCHES : (['exact'] as const)) {
      for (const key of listKeys(titleMatch, listTitles(song))) {
        this.songsByKey.set(key, (this.songsByKey.get(key) ?? new Set<CatalogSong>()).add(song));
      }
    }
  }

  findById(id: string): CatalogSong | undefined {
    return this.songsById.get(id);
  }

  findByTitle({ title, reading }: SongFields): Map<CatalogSong, TitleMatch> {
    const matches = new Map<CatalogSong, TitleMatch>();
    for (const titleMatch of TITLE_MATCHES) {
      const titles = reading && titleMatch === 'variant' ? [title, reading] : [title];
      for (const key of listKeys(titleMatch, titles)) {
        this.songsByKey.get(key)?.forEach((song) => matches.set(song, titleMatch));
      }
    }
    return matches;
  }
}

export function hasSimilarTitle(song: CatalogSong, title: string): boolean {
  return TITLE_MATCHES.some((titleMatch) => {
    const songKeys = listKeys(titleMatch, listTitles(song));
    return listKeys(titleMatch, [title]).some((key) => songKeys.includes(key));
  });
}

/** A title of punctuation alone folds to nothing, so it stands for itself. */
export function foldTitle(title: string): string {
  return foldText(title) || title;
}

function listTitles({ fields: { title, reading }, otherTitles }: CatalogSong): string[] {
  return reading ? [title, reading, ...otherTitles] : [title, ...otherTitles];
}

function listKeys(titleMatch: TitleMatch, titles: string[]): string[] {
  return titles.flatMap(KEY_FUNCTIONS[titleMatch]).map((key) => `${titleMatch}:${key}`);
}
