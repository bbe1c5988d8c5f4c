/** Semitones from C up to each natural note. */
export const NATURAL_PITCH_CLASSES: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};

const NO_CHORD = /^N\.?C\.?$/i;
const CHORD_SYMBOL = /^([A-G])([#b]?)((?:[Mm]aj|min|dim|aug|sus|add|alt|[-+#bmMo°ø△Δ\d])*)$/;

/**
 * Returns the pitch classes of a symbol such as `F#m7-5/A`, root first: none for `N.C.`, and
 * `undefined` for other text. The bass note and extensions above the seventh are dropped.
 */
export function parseChordSymbol(symbol: string): number[] | undefined {
  const [plainSymbol] = symbol
    .replaceAll('♯', '#')
    .replaceAll('♭', 'b')
    .replace(/[\s(),]/g, '')
    .split('/');
  if (NO_CHORD.test(plainSymbol)) return [];
  const match = CHORD_SYMBOL.exec(plainSymbol);
  if (!match) return undefined;
  const [, letter, accidental, quality] = match;
  const root = NATURAL_PITCH_CLASSES[letter] + ({ '#': 1, b: 11 }[accidental] ?? 0);
  const intervals = [0, getThird(quality), getFifth(quality), ...getAddedIntervals(quality)];
  return intervals.map((interval) => (root + interval) % 12);
}

function getThird(quality: string): number {
  if (quality.includes('sus2')) return 2;
  if (quality.includes('sus')) return 5;
  return /^(m(?!aj)|-(?!5)|dim|[o°ø])/.test(quality) ? 3 : 4;
}

function getFifth(quality: string): number {
  if (/dim|[o°ø]|[-b]5/.test(quality)) return 6;
  return /aug|#5|\+(?!9|11)/.test(quality) ? 8 : 7;
}

function getAddedIntervals(quality: string): number[] {
  if (/([Mm]aj|M)(7|9|11|13)|[△Δ]/.test(quality)) return [11];
  if (/(dim|[o°])7|6/.test(quality)) return [9];
  return /ø|(?<!add)(7|9|11|13)/.test(quality) ? [10] : [];
}

export function transposePitchClass(pitchClass: number, semitones: number): number {
  return (((pitchClass + semitones) % 12) + 12) % 12;
}
