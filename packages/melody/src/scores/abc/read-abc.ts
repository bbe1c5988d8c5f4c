import abcjs, { type TuneObject } from 'abcjs';

import { buildSequence } from '../notation/build-sequence';
import { ScoreError } from '../score-error';
import { checkByteCount, SCORE_LIMITS } from '../score-limits';
import type { Sequence } from '../sequence';
import { orderSections } from './abc-sections';
import { AbcVoiceReader } from './abc-voice-reader';

export function readAbc(bytes: Uint8Array): Sequence {
  checkByteCount(bytes.length, SCORE_LIMITS.maxAbcBytes);
  const { lines, metaText } = parseTune(new TextDecoder().decode(bytes));

  const readers = new Map<string, AbcVoiceReader>();
  for (const line of lines) {
    line.staff?.forEach((staff, staffIndex) => {
      staff.voices?.forEach((items, voiceIndex) => {
        const key = `${staffIndex}:${voiceIndex}`;
        const reader = readers.get(key) ?? new AbcVoiceReader(metaText.tempo);
        readers.set(key, reader);
        reader.readLine(staff, items);
      });
    });
  }
  return buildSequence(
    [...readers.values()].map((reader) => ({
      name: '',
      bars: orderSections(reader.finishSections(), metaText.partOrder),
    })),
  );
}

function parseTune(text: string): TuneObject {
  // Without this check, the letters a to g of any text would be read as notes.
  if (!/^K:/m.test(text)) throw new ScoreError('not an ABC file: it has no K: line');
  let tunes: TuneObject[];
  try {
    tunes = abcjs.parseOnly(removeOverlays(text.replace(/\r\n?/g, '\n')));
  } catch (cause) {
    throw new ScoreError(`invalid ABC file: ${String(cause)}`, { cause });
  }
  if (tunes.length !== 1) {
    throw new ScoreError(`the ABC file holds ${tunes.length} tunes; expected 1`);
  }
  return tunes[0];
}

/** An overlay (`&` to the bar line) is an inner voice, and abcjs takes quadratic time over many. */
function removeOverlays(text: string): string {
  return text.replace(/(?<quotedText>"[^"\n]*")|&[^|:\n]*/g, '$<quotedText>');
}
