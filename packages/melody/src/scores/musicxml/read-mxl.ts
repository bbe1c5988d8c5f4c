import { type UnzipFileInfo, unzipSync } from 'fflate';

import { ScoreError } from '../score-error';
import { checkByteCount, SCORE_LIMITS } from '../score-limits';
import type { Sequence } from '../sequence';
import { readMusicXml } from './read-musicxml';
import { findElement, parseXml } from './xml-element';

const CONTAINER_PATH = 'META-INF/container.xml';
const XML_ENTRY = /^(?!__MACOSX).*\.(music)?xml$/i;

/** Reads compressed MusicXML. The container file is needed only to choose among several scores. */
export function readMxl(archive: Uint8Array): Sequence {
  checkByteCount(archive.length, SCORE_LIMITS.maxMusicXmlBytes);
  const { [CONTAINER_PATH]: container, ...scores } = unpackXmlEntries(archive);
  const scorePaths = Object.keys(scores);
  const mainPath = scorePaths.length > 1 && container ? readMainPath(container) : undefined;
  const scorePath = scorePaths.find((path) => path === mainPath) ?? scorePaths.at(0);
  if (!scorePath) throw new ScoreError('invalid .mxl file: the archive holds no MusicXML file');
  return readMusicXml(scores[scorePath]);
}

function readMainPath(container: Uint8Array): string | undefined {
  return findElement(parseXml(container), 'rootfiles', 'rootfile')?.attributes['full-path'];
}

/** fflate unpacks no more than the size that an entry declares, so declared sizes bound memory. */
function unpackXmlEntries(archive: Uint8Array): Record<string, Uint8Array> {
  let unpackedByteCount = 0;

  function admitEntry({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!XML_ENTRY.test(name)) return false;
    unpackedByteCount += Math.max(size, originalSize);
    checkByteCount(unpackedByteCount, SCORE_LIMITS.maxMusicXmlBytes);
    return true;
  }

  try {
    return unzipSync(archive, { filter: admitEntry });
  } catch (cause) {
    if (cause instanceof ScoreError) throw cause;
    throw new ScoreError(`invalid .mxl file: ${String(cause)}`, { cause });
  }
}
