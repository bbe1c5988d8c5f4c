import type { ImportReport } from './import-catalog';
import { describeSong, getColumnName, type RowResult } from './import-model';

const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;

/** Lists the changes first and the problems last, where they stay on the screen. */
export function formatReport({ results, unknownHeaders }: ImportReport, isDryRun: boolean): string {
  const groups = OUTCOMES.map((outcome) => results.filter((result) => result.outcome === outcome));
  const counts = OUTCOMES.map((outcome, index) => `${groups[index].length} ${outcome}`);
  return [
    ...groups.flat().flatMap(formatResult),
    ...unknownHeaders.map((header) => `Ignored the unknown column "${header}".`),
    `Rows: ${counts.join(', ')}.`,
    ...(isDryRun ? ['This was a dry run: nothing was imported.'] : []),
  ]
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}

function formatResult(result: RowResult): string[] {
  const prefix = `line ${result.line}: ${result.outcome}`;
  if (result.outcome === 'skipped') return [`${prefix}: ${result.cause}`];
  if (result.outcome === 'unchanged') return [];
  const columns = result.changedFields.map(getColumnName).join(', ');
  const caution = result.basis === 'title' ? ' (matched by title alone)' : '';
  return [`${prefix} ${describeSong(result.song)}: ${columns}${caution}`];
}
