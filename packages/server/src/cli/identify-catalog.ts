import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { extractPitchLine, type Melody } from '@anouta/melody';
import { isScoreFile, readScore } from '@anouta/melody/scores';
import { readBuiltInCatalog } from '../catalog/built-in/read-catalog';

export interface IdentifyCatalog {
  melodies: Melody[];
  /** Returns the songs of a tune, best known first. */
  listSongs: (tuneId: string) => { id: string; title: string }[];
}

const TAKE_FILE_PATTERN = /\.(m4a|mp3|mp4|wav|webm)$/i;

async function readMelodyFile(path: string): Promise<Melody> {
  const bytes = readFileSync(path);
  const id = parse(path).name;
  if (isScoreFile(path)) return { id, notes: readScore(bytes, path).notes };
  const { pitchLine } = await extractPitchLine(bytes, 'take');
  if (!pitchLine) throw new Error('The recording holds too little tune.');
  return { id, pitchLine };
}

/** Reads the scores and sung takes in `directory`. Unreadable ones are reported and skipped. */
export async function readMelodyDirectory(directory: string): Promise<Melody[]> {
  const melodies: Melody[] = [];
  for (const fileName of readdirSync(directory).sort()) {
    if (!isScoreFile(fileName) && !TAKE_FILE_PATTERN.test(fileName)) continue;
    const path = join(directory, fileName);
    try {
      melodies.push(await readMelodyFile(path));
    } catch (error) {
      console.error(`Skipped ${path}: ${(error as Error).message}`);
    }
  }
  return melodies;
}

/** Each file is a song that is named after it. Files of one name are versions of one song. */
export async function loadDirectoryCatalog(directories: string[]): Promise<IdentifyCatalog> {
  const melodies = (await Promise.all(directories.map(readMelodyDirectory))).flat();
  if (melodies.length === 0)
    throw new Error(`No readable score or take is in ${directories.join(', ')}.`);
  return { melodies, listSongs: (id) => [{ id, title: id }] };
}

export function loadBuiltInCatalog(): IdentifyCatalog {
  const { songs, tunes } = readBuiltInCatalog();
  return {
    melodies: tunes.map(({ id, score }) => ({ id, notes: score.notes })),
    listSongs: (tuneId) => songs.filter(({ melodyId }) => melodyId === tuneId),
  };
}
