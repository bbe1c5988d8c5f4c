import { buildSequence } from '../notation/build-sequence';
import { ScoreError } from '../score-error';
import { checkByteCount, SCORE_LIMITS } from '../score-limits';
import type { Sequence } from '../sequence';
import { MusicXmlPartReader } from './musicxml-part-reader';
import { findElements, parseXml, readText } from './xml-element';

export function readMusicXml(bytes: Uint8Array): Sequence {
  checkByteCount(bytes.length, SCORE_LIMITS.maxMusicXmlBytes);
  const root = parseXml(bytes);
  if (root.name !== 'score-partwise') {
    throw new ScoreError(`the root element is <${root.name}>; expected <score-partwise>`);
  }
  const partNames = new Map(
    findElements(root, 'part-list', 'score-part').map((scorePart) => [
      scorePart.attributes.id,
      readText(scorePart, 'part-name'),
    ]),
  );
  return buildSequence(
    findElements(root, 'part').map((part) => {
      const reader = new MusicXmlPartReader();
      return {
        name: partNames.get(part.attributes.id) ?? '',
        bars: findElements(part, 'measure').map((measure) => reader.readMeasure(measure)),
      };
    }),
  );
}
