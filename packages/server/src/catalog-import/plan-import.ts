import {
  type CatalogSong,
  describeSong,
  type FieldName,
  getColumnName,
  hasSameMelodyFile,
  type ImportRow,
  listGivenFields,
  type MatchBasis,
  type OutlinesByMelodyId,
  type RowResult,
} from './import-model';
import { matchRow, type RowMatch } from './match-row';
import { compareMelodies } from './song-evidence';
import type { SongIndex } from './song-index';

/** A row replaces these. It only fills in the other fields, unless it names the song by id. */
const CONTENT_FIELDS: FieldName[] = [
  'japaneseLyrics',
  'englishLyrics',
  'preview',
  'artwork',
  'rights',
];

interface Plan {
  songs: SongIndex;
  outlines: OutlinesByMelodyId;
  appliedRows: Map<CatalogSong, ImportRow[]>;
}

/** Applies `rows` to the songs in `songs`, in memory, and returns what became of each row. */
export function planImport(
  rows: ImportRow[],
  songs: SongIndex,
  outlines: OutlinesByMelodyId,
): RowResult[] {
  const plan: Plan = { songs, outlines, appliedRows: new Map() };
  const results = new Map<ImportRow, RowResult>();
  let pendingRows = rows;
  let previousCount = Infinity;
  // One row can settle another's ambiguity. Retrying now leaves nothing for a second run to do.
  while (pendingRows.length < previousCount) {
    for (const batch of groupBySpecificity(pendingRows)) {
      const contestedRows = findContestedRows(plan, batch);
      for (const row of batch) {
        const match = contestedRows.get(row) ?? matchRow(row, songs, outlines);
        results.set(row, applyRow(plan, row, match));
      }
    }
    previousCount = pendingRows.length;
    pendingRows = pendingRows.filter((row) => results.get(row)?.outcome === 'skipped');
  }
  return [...results.values()];
}

/** Rows that say more about their song go first, so that a bare title cannot take it from them. */
function groupBySpecificity(rows: ImportRow[]): ImportRow[][] {
  const [identified, described, titled]: ImportRow[][] = [[], [], []];
  for (const row of rows) {
    if (row.id) identified.push(row);
    else if (row.fields.artist || row.fields.year) described.push(row);
    else titled.push(row);
  }
  return [identified, described, titled];
}

/** Finds the rows that offer different tunes for one song, of which at most one can be right. */
function findContestedRows({ songs, outlines }: Plan, rows: ImportRow[]): Map<ImportRow, RowMatch> {
  const rowsBySong = new Map<CatalogSong, ImportRow[]>();
  for (const row of rows.filter(({ fields }) => fields.melodyId)) {
    const match = matchRow(row, songs, outlines);
    if (match.kind === 'existing' && !match.song.fields.melodyId)
      appendRow(rowsBySong, match.song, row);
  }

  const contestedRows = new Map<ImportRow, RowMatch>();
  for (const [song, rivals] of rowsBySong) {
    if (rivals.every((row) => compareMelodies(row.fields, rivals[0].fields, outlines))) continue;
    const lines = rivals.map((row) => row.line).join(' and ');
    const cause = `lines ${lines} give different melodies for ${describeSong(song)}; put that id on the right row only`;
    for (const row of rivals) contestedRows.set(row, { kind: 'ambiguous', cause });
  }
  return contestedRows;
}

function applyRow(plan: Plan, row: ImportRow, match: RowMatch): RowResult {
  if (match.kind === 'ambiguous') return { line: row.line, outcome: 'skipped', cause: match.cause };
  const result =
    match.kind === 'new' ? createSong(row) : updateSong(plan, row, match.song, match.basis);
  if (result.outcome !== 'skipped') {
    plan.songs.addSong(result.song);
    appendRow(plan.appliedRows, result.song, row);
  }
  return result;
}

function createSong({ line, id, derivedId, melodyPath, fields }: ImportRow): RowResult {
  const song: CatalogSong = {
    id: id ?? derivedId,
    isBuiltIn: false,
    melodyPath,
    otherTitles: [],
    otherArtistNames: [],
    fields: { ...fields },
  };
  return { line, outcome: 'added', song, changedFields: listGivenFields(song) };
}

function updateSong(plan: Plan, row: ImportRow, song: CatalogSong, basis: MatchBasis): RowResult {
  const earlierRows = plan.appliedRows.get(song) ?? [];
  for (const earlierRow of earlierRows) {
    const conflict = findConflict(row, earlierRow, plan.outlines);
    if (conflict) {
      const cause = `line ${earlierRow.line} gives ${describeSong(song)} another value for ${getColumnName(conflict)}`;
      return { line: row.line, outcome: 'skipped', cause };
    }
  }

  const settledFields = new Set(earlierRows.flatMap(listGivenFields));
  const changedFields = listGivenFields(row)
    .filter((field) => !settledFields.has(field) && song.fields[field] !== row.fields[field])
    .filter((field) => basis === 'id' || canSetField(row, song, field));
  for (const field of changedFields) song.fields = { ...song.fields, [field]: row.fields[field] };
  if (changedFields.includes('melodyId')) song.melodyPath = row.melodyPath;
  return {
    line: row.line,
    outcome: changedFields.length > 0 ? 'updated' : 'unchanged',
    song,
    changedFields,
    basis,
  };
}

/** Returns a field in which two rows for one song contradict each other. */
function findConflict(
  { fields }: ImportRow,
  { fields: otherFields }: ImportRow,
  outlines: OutlinesByMelodyId,
): FieldName | undefined {
  if (compareMelodies(fields, otherFields, outlines) === false) return 'melodyId';
  return CONTENT_FIELDS.find(
    (field) => fields[field] && otherFields[field] && fields[field] !== otherFields[field],
  );
}

function canSetField(row: ImportRow, song: CatalogSong, field: FieldName): boolean {
  if (song.fields[field] === undefined) return true;
  // A corrected file replaces its melody, but a second transcription of the same tune does not.
  return field === 'melodyId' ? hasSameMelodyFile(row, song) : CONTENT_FIELDS.includes(field);
}

function appendRow(
  rowsBySong: Map<CatalogSong, ImportRow[]>,
  song: CatalogSong,
  row: ImportRow,
): void {
  rowsBySong.set(song, [...(rowsBySong.get(song) ?? []), row]);
}
