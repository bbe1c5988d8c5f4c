import { parseChordSymbol, transposePitchClass } from '../chord-symbols';
import { readNumber, readText, type XmlElement } from './xml-element';

/** The chord symbol's suffix for each value of `<kind>`. Other kinds sound as a major triad. */
const KIND_SUFFIXES: [kind: RegExp, suffix: string][] = [
  [/^minor$/, 'm'],
  [/^dominant/, '7'],
  [/^major-sixth$/, '6'],
  [/^minor-sixth$/, 'm6'],
  [/^(major-minor|minor-major)$/, 'mM7'],
  [/^major-/, 'M7'],
  [/^minor-/, 'm7'],
  [/^augmented$/, 'aug'],
  [/^augmented-/, 'aug7'],
  [/^diminished$/, 'dim'],
  [/^diminished-seventh$/, 'dim7'],
  [/^half-diminished$/, 'm7b5'],
  [/^suspended-second$/, 'sus2'],
  [/^suspended-fourth$/, 'sus4'],
];

/** Returns the pitch classes of a `<harmony>`, with the conventions of `parseChordSymbol`. */
export function readHarmony(harmony: XmlElement, transposeSemitones: number): number[] | undefined {
  const kind = readText(harmony, 'kind');
  if (kind === 'none') return [];
  const [, suffix = ''] = KIND_SUFFIXES.find(([pattern]) => pattern.test(kind)) ?? [];
  const semitones = Math.round(readNumber(harmony, 'root', 'root-alter') + transposeSemitones);
  return parseChordSymbol(readText(harmony, 'root', 'root-step') + suffix)?.map((pitchClass) =>
    transposePitchClass(pitchClass, semitones),
  );
}
