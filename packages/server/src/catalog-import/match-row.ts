import {
  type CatalogSong,
  describeSong,
  hasSameMelodyFile,
  type ImportRow,
  listGivenFields,
  type MatchBasis,
  type OutlinesByMelodyId,
} from './import-model';
import { collectEvidence, type Evidence, listAspects } from './song-evidence';
import { foldTitle, hasSimilarTitle, type SongIndex, type TitleMatch } from './song-index';

export type RowMatch =
  | { kind: 'new' }
  | { kind: 'existing'; song: CatalogSong; basis: MatchBasis }
  | { kind: 'ambiguous'; cause: string };

interface Candidate {
  song: CatalogSong;
  titleMatch: TitleMatch;
  evidence: Evidence;
}

const ID_ADVICE =
  'put that id in the id column to add to the song, or an unused id to make a new one';

/** Decides which song of the catalog, if any, a row is about. */
export function matchRow(row: ImportRow, songs: SongIndex, outlines: OutlinesByMelodyId): RowMatch {
  const identifiedSong = songs.findById(row.id ?? row.derivedId);
  if (identifiedSong) return checkIdentifiedSong(row, identifiedSong, outlines);

  const candidates = [...songs.findByTitle(row.fields)]
    .map(([song, titleMatch]) => ({
      song,
      titleMatch,
      evidence: collectEvidence(row, song, outlines),
    }))
    .filter(hasConvincingTitle);
  const plausible = candidates.filter(({ evidence }) => listAspects(evidence, false).length === 0);
  // An unused id asks for a new song, but a list with ids of its own must not duplicate built-in songs.
  const eligible = row.id ? plausible.filter(isConfirmedBuiltIn) : plausible;
  const best = keepBestCandidates(row, eligible);

  if (best.length === 1 || isRedundantRow(row, best)) {
    const [{ song, evidence }] = best;
    return {
      kind: 'existing',
      song,
      basis: listAspects(evidence, true).length > 0 ? 'evidence' : 'title',
    };
  }
  if (row.id) return { kind: 'new' };
  if (best.length > 1) {
    const descriptions = best
      .map(({ song }) => describeSong(song))
      .sort()
      .join(' or ');
    return {
      kind: 'ambiguous',
      cause: `"${row.fields.title}" could be ${descriptions}; add an artist, a year or an id`,
    };
  }
  const sameArtist = candidates.find(({ evidence }) => evidence.artist);
  if (!sameArtist) return { kind: 'new' };
  const differences = listAspects(sameArtist.evidence, false).join(' and ');
  return {
    kind: 'ambiguous',
    cause: `${describeSong(sameArtist.song)} has this title and artist but another ${differences}; ${ID_ADVICE}`,
  };
}

/** Guards against an id that two lists use for different songs. */
function checkIdentifiedSong(
  row: ImportRow,
  song: CatalogSong,
  outlines: OutlinesByMelodyId,
): RowMatch {
  const isSameSong =
    !row.id ||
    hasSimilarTitle(song, row.fields.title) ||
    collectEvidence(row, song, outlines).melody;
  if (isSameSong) return { kind: 'existing', song, basis: 'id' };
  return {
    kind: 'ambiguous',
    cause: `the id belongs to ${describeSong(song)}, which has neither the title "${row.fields.title}" nor this melody`,
  };
}

/** Recordings of one tune need not be told apart for a row that brings only that tune. */
function isRedundantRow(row: ImportRow, candidates: Candidate[]): boolean {
  return (
    candidates.length > 0 &&
    candidates.every(({ evidence }) => evidence.melody) &&
    listGivenFields(row).every((field) => field === 'title' || field === 'melodyId')
  );
}

function hasConvincingTitle({ titleMatch, evidence }: Candidate): boolean {
  return (
    titleMatch === 'exact' ||
    evidence.melody === true ||
    (titleMatch === 'variant' && evidence.artist === true)
  );
}

function isConfirmedBuiltIn({ song, evidence }: Candidate): boolean {
  return song.isBuiltIn && (evidence.melody === true || evidence.artist === true);
}

function keepBestCandidates(row: ImportRow, candidates: Candidate[]): Candidate[] {
  const ratings = candidates.map((candidate) => rateCandidate(row, candidate));
  const bestRating = Math.max(...ratings);
  return candidates.filter((_, index) => ratings[index] === bestRating);
}

/** Counts the agreements. The main title, as against a reading or an alias, breaks a tie. */
function rateCandidate(row: ImportRow, { song, evidence }: Candidate): number {
  if (hasSameMelodyFile(row, song)) return Infinity;
  const hasSameMainTitle = foldTitle(song.fields.title) === foldTitle(row.fields.title);
  return listAspects(evidence, true).length + (hasSameMainTitle ? 0.5 : 0);
}
