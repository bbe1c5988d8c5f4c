import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  buildMelodyIndex,
  ClipError,
  extractPitchLine,
  rankMelodies,
  type MelodyIndex,
} from '@anouta/melody';
import { selectSongCandidates } from '../search/song-candidates';
import { loadBuiltInCatalog, loadDirectoryCatalog, type IdentifyCatalog } from './identify-catalog';

interface ClipResult {
  clip: string;
  status: 'matched' | 'no_match';
  candidates: { songId: string; title: string; confidence: number }[];
  /** From reading the clip to having its candidates. */
  ms: number;
  /** Why the clip could not be searched. */
  error?: string;
}

const USAGE = 'Usage: npm run -s identify -- [--json] [--melodies DIR]... CLIP...';

async function identifyClip(
  clip: string,
  catalog: IdentifyCatalog,
  indexes: MelodyIndex[],
): Promise<ClipResult> {
  const startTime = performance.now();
  const result: ClipResult = { clip, status: 'no_match', candidates: [], ms: 0 };
  try {
    const { pitchLine } = await extractPitchLine(await readFile(clip), 'hum');
    const tunes = pitchLine ? rankMelodies(pitchLine, indexes) : [];
    result.candidates = selectSongCandidates(tunes, catalog.listSongs).map(
      ({ song, confidence }) => ({
        songId: song.id,
        title: song.title,
        confidence,
      }),
    );
  } catch (error) {
    if (!(error instanceof ClipError)) throw error;
    result.error = error.message;
  }
  if (result.candidates.length > 0) result.status = 'matched';
  result.ms = Number((performance.now() - startTime).toFixed(1));
  return result;
}

function formatResult({ clip, candidates, ms, error }: ClipResult): string {
  const lines = candidates.map(
    ({ songId, title, confidence }) =>
      `${String(confidence).padStart(5)}%  ${title === songId ? title : `${title} (${songId})`}`,
  );
  if (lines.length === 0) lines.push(`  ${error ?? 'No match.'}`);
  return [`${clip} (${Math.round(ms)} ms)`, ...lines].join('\n');
}

async function runIdentify(): Promise<void> {
  const { values: options, positionals: clips } = parseArgs({
    options: { json: { type: 'boolean' }, melodies: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  if (clips.length === 0) throw new Error('Name at least one clip.');

  const catalog = options.melodies
    ? await loadDirectoryCatalog(options.melodies)
    : loadBuiltInCatalog();
  // Takes get an index of their own, as they do on the server.
  const indexes = [
    buildMelodyIndex(catalog.melodies.filter((melody) => 'notes' in melody)),
    buildMelodyIndex(catalog.melodies.filter((melody) => 'pitchLine' in melody)),
  ];
  for (const clip of clips) {
    const result = await identifyClip(clip, catalog, indexes);
    console.log(options.json ? JSON.stringify(result) : formatResult(result));
  }
}

try {
  await runIdentify();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
