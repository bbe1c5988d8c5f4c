import { CsvError, parse } from 'csv-parse/sync';

import { type Column, findColumn } from './csv-columns';
import { ImportError } from './import-error';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Trimmed. Empty cells are absent. */
  cells: Partial<Record<Column, string>>;
  /** Cells beyond the header's last, as an unquoted delimiter makes. */
  extraCellCount: number;
}

export interface CsvTable {
  rows: CsvRow[];
  unknownHeaders: string[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  names: string[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_HEADER_LINE = 20;

/** Reads a song list as spreadsheets save it. Throws `ImportError` if no row can be trusted. */
export function readCsv(bytes: Uint8Array, encoding: string): CsvTable {
  const lines = decodeText(bytes, encoding).split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const columns = header.names.map(findColumn);
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (duplicate) throw new ImportError(`The header has more than one ${duplicate} column.`);

  const rows = parseRecords(lines, header)
    .filter(({ values }) => values.some(Boolean) && values.join() !== header.names.join())
    .map(({ line, values }) => ({
      line,
      cells: Object.fromEntries(
        columns.flatMap((column, index) =>
          column && values[index] ? [[column, values[index]]] : [],
        ),
      ),
      extraCellCount: values.slice(columns.length).filter(Boolean).length,
    }));
  return { rows, unknownHeaders: header.names.filter((name) => name && !findColumn(name)) };
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    const problem =
      cause instanceof RangeError
        ? `The encoding "${encoding}" is unknown`
        : `The file is not valid ${encoding}`;
    throw new ImportError(
      `${problem}. Pass --encoding shift_jis for a CSV file from Japanese Excel, or --encoding utf-16le for its Unicode text.`,
      { cause },
    );
  }
}

/** Of the lines with a title column, the header has the most columns; a heading may precede it. */
function findHeader(lines: string[]): Header {
  const candidates = lines.slice(0, MAX_HEADER_LINE).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const [names = []] = parse(line, {
        delimiter,
        relax_quotes: true,
        ltrim: true,
        skip_records_with_error: true,
      });
      return { lineIndex, delimiter, names: names.map((name) => name.trim()) };
    }),
  );
  const [header] = candidates
    .filter(({ names }) => names.some((name) => findColumn(name) === 'title'))
    .sort((first, second) => countKnownColumns(second) - countKnownColumns(first));
  if (!header) {
    throw new ImportError(
      `No header with a title column is in the first ${MAX_HEADER_LINE} lines.`,
    );
  }
  return header;
}

function countKnownColumns({ names }: Header): number {
  return names.filter(findColumn).length;
}

function parseRecords(
  lines: string[],
  { lineIndex, delimiter }: Header,
): { line: number; values: string[] }[] {
  const records: { line: number; values: string[] }[] = [];
  const firstLine = lineIndex + 2;
  let line = firstLine;
  try {
    parse(lines.slice(lineIndex + 1).join('\n'), {
      delimiter,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record(values, { lines: parsedLineCount }) {
        records.push({ line, values: values.map((value) => value.trim()) });
        line = firstLine + parsedLineCount;
        return null;
      },
    });
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    throw new ImportError(`Line ${line}: a quotation mark is unmatched (${cause.code}).`, {
      cause,
    });
  }
  return records;
}
