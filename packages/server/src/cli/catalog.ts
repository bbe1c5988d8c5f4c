import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { formatReport } from '../catalog-import/format-report';
import { importCatalog } from '../catalog-import/import-catalog';
import { ImportError } from '../catalog-import/import-error';
import { loadBuiltInCatalog } from '../catalog/built-in/load-catalog';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { getDatabaseUrl } from '../settings';
import { exitOnStartupError } from '../startup-error';

const PROGRESS_INTERVAL_MS = 1000;

const argumentsSchema = z.object({
  positionals: z.tuple([z.literal('import'), z.string()]),
  values: z.strictObject({
    'dry-run': z.boolean().default(false),
    encoding: z.string().optional(),
  }),
});

const { data: command } = argumentsSchema.safeParse(
  parseArgs({
    options: { 'dry-run': { type: 'boolean' }, encoding: { type: 'string' } },
    strict: false,
  }),
);
if (!command) {
  console.error('Usage: npm run catalog -- import FILE.csv [--dry-run] [--encoding shift_jis]');
  process.exit(2);
}

let nextProgressTime = Date.now() + PROGRESS_INTERVAL_MS;

function printProgress(loadedRowCount: number, rowCount: number): void {
  if (loadedRowCount < rowCount && Date.now() < nextProgressTime) return;
  nextProgressTime = Date.now() + PROGRESS_INTERVAL_MS;
  console.error(`Read row ${loadedRowCount} of ${rowCount}`);
}

// npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
const csvPath = resolve(process.env.INIT_CWD ?? '', command.positionals[1]);
const { encoding } = command.values;
// Without the `--` separator, npm takes --dry-run for its own option and still runs the script.
const isDryRun = command.values['dry-run'] || process.env.npm_config_dry_run === 'true';
const database = createDatabase(createPool(getDatabaseUrl(), createLogger('warn')));
try {
  await migrateDatabase(database);
  await loadBuiltInCatalog(database);
  const report = await importCatalog(database, {
    csvPath,
    encoding,
    isDryRun,
    onProgress: printProgress,
  });
  console.log(formatReport(report, isDryRun));
  if (report.results.some(({ outcome }) => outcome === 'skipped')) process.exitCode = 1;
} catch (error) {
  if (!(error instanceof ImportError)) exitOnStartupError(error);
  console.error(`Nothing was imported. ${error.message}`);
  process.exitCode = 1;
} finally {
  await database.destroy();
}
