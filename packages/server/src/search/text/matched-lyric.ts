import type { Verse } from '../../catalog/tables';
import { getBigramCoverage, listBigrams } from './gram-coverage';
import { joinLyricLines } from './song-document';

/** Returns the line that holds the most of one of the query's `spellings`, as it is written. */
export function findMatchedLyric(lyrics: Verse[], spellings: string[]): string | null {
  const bigramLists = spellings.map(listBigrams);
  let best: { line: string | null; coverage: number } = { line: null, coverage: 0 };
  for (const { lines, readings } of lyrics) {
    for (const [index, line] of lines.entries()) {
      const keys = joinLyricLines([line], readings?.slice(index, index + 1));
      if (spellings.some((spelling) => keys.includes(spelling))) return line;
      const coverage = Math.max(...bigramLists.map((bigrams) => getBigramCoverage(bigrams, keys)));
      if (coverage > best.coverage) best = { line, coverage };
    }
  }
  return best.line;
}
