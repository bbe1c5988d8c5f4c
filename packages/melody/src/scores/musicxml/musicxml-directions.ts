import { type NavigationMark, parseNavigationMark } from '../notation/written-bar';
import { findElement, findElements, readText, type XmlElement } from './xml-element';

const SOUND_MARKS: Record<string, NavigationMark> = {
  segno: 'segno',
  coda: 'coda',
  tocoda: 'to-coda',
  fine: 'fine',
  dacapo: 'da-capo',
  dalsegno: 'dal-segno',
};

/** In quarter notes. */
const BEAT_UNIT_LENGTHS = new Map([
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 0.5],
  ['16th', 0.25],
]);

/** Reads a `<direction>` or `<sound>`. Playback attributes take precedence over printed signs. */
export function readNavigationMarks(direction: XmlElement): NavigationMark[] {
  const attributes = getSoundAttributes(direction);
  const playbackMarks = Object.entries(SOUND_MARKS)
    .filter(([attribute]) => (attributes[attribute] ?? 'no') !== 'no')
    .map(([, mark]) => mark);
  if (playbackMarks.length > 0) return playbackMarks;
  return findElements(direction, 'direction-type')
    .flatMap((type) => type.children)
    .flatMap(({ name, text }) => parseNavigationMark(name === 'words' ? text : name) ?? []);
}

/** Returns the tempo that a `<direction>` or `<sound>` sets, in quarter notes per minute. */
export function readTempo(direction: XmlElement): number | undefined {
  return Number(getSoundAttributes(direction).tempo) || readMetronomeMark(direction);
}

function readMetronomeMark(direction: XmlElement): number | undefined {
  const metronome = findElement(direction, 'direction-type', 'metronome');
  if (!metronome) return undefined;
  const unitLength = BEAT_UNIT_LENGTHS.get(readText(metronome, 'beat-unit'));
  // The element may hold text such as "c. 96" or "96-104".
  const [beatsPerMinute] = /\d+/.exec(readText(metronome, 'per-minute')) ?? [];
  if (!unitLength || !beatsPerMinute) return undefined;
  return Number(beatsPerMinute) * unitLength * (findElement(metronome, 'beat-unit-dot') ? 1.5 : 1);
}

function getSoundAttributes(direction: XmlElement): XmlElement['attributes'] {
  const sound = direction.name === 'sound' ? direction : findElement(direction, 'sound');
  return sound?.attributes ?? {};
}
