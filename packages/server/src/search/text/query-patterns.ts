import { listQuerySpellings } from './query-spellings';
import { KEY_BOUNDARY, type SearchField } from './song-document';

const MAX_TERM_COUNT = 8;
/** As in 美空ひばりの柔 and "Yesterday by the Beatles". */
const CONNECTOR = /^(の|ノ|by)(?=.)/;

/** Holds when the field contains one of the substrings. */
export interface Condition {
  field: SearchField;
  substrings: string[];
}

/** Matches a song when all of its conditions hold. */
export type Pattern = Condition[];

/** The ways in which a song can match the query, best first. */
export function listDirectPatterns(query: string): Pattern[] {
  const { typed, inferred, all } = listQuerySpellings(query);
  return [
    [{ field: 'title', substrings: typed.map(anchorBothEnds) }],
    [{ field: 'title', substrings: all.map(anchorBothEnds) }],
    [{ field: 'artist', substrings: all.map(anchorBothEnds) }],
    ...listPartialPatterns(typed),
    ...listPartialPatterns(inferred),
    ...listTermPatterns(query),
  ];
}

/** Reads the query as a title and an artist, in either order, with no space between them. */
export function listSplitPatterns(query: string): Pattern[] {
  return listQuerySpellings(query).all.flatMap((spelling) => {
    const patterns: Pattern[] = [];
    for (let index = 1; index < spelling.length; index++) {
      const head = spelling.slice(0, index);
      const rest = spelling.slice(index);
      for (const tail of new Set([rest, rest.replace(CONNECTOR, '')])) {
        patterns.push(createSplitPattern(head, tail), createSplitPattern(tail, head));
      }
    }
    return patterns;
  });
}

function listPartialPatterns(substrings: string[]): Pattern[] {
  return [
    [{ field: 'title', substrings: substrings.map(anchorStart) }],
    [{ field: 'artist', substrings: substrings.map(anchorStart) }],
    [{ field: 'title', substrings }],
    [{ field: 'artist', substrings }],
    [{ field: 'lyrics', substrings }],
  ];
}

/** The first terms are in the title and the rest in the artist, or the reverse, or all in the lyrics. */
function listTermPatterns(query: string): Pattern[] {
  const terms = query
    .split(/[\s/／、,]+/)
    .map(listQuerySpellings)
    .filter(({ typed }) => typed.some((key) => /[\p{L}\p{N}%_]/u.test(key)))
    .map(({ typed, inferred }) => [...typed, ...inferred]);
  if (terms.length < 2 || terms.length > MAX_TERM_COUNT) return [];

  const patterns = terms.flatMap((_, splitIndex): Pattern[] => [
    terms.map((substrings, index) => ({
      field: index < splitIndex ? 'artist' : 'title',
      substrings,
    })),
    terms.map((substrings, index) => ({
      field: index < splitIndex ? 'title' : 'artist',
      substrings,
    })),
  ]);
  return [...patterns, terms.map((substrings) => ({ field: 'lyrics', substrings }))];
}

/** A part of one character must be a whole name, or nearly any query would split into a match. */
function createSplitPattern(title: string, artist: string): Pattern {
  return [
    { field: 'title', substrings: [title.length > 1 ? anchorStart(title) : anchorBothEnds(title)] },
    { field: 'artist', substrings: [artist.length > 1 ? artist : anchorBothEnds(artist)] },
  ];
}

function anchorStart(key: string): string {
  return KEY_BOUNDARY + key;
}

function anchorBothEnds(key: string): string {
  return KEY_BOUNDARY + key + KEY_BOUNDARY;
}
