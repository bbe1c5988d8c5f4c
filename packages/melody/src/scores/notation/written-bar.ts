import type { ChordChange, Meter, SequenceNote, TempoChange } from '../sequence';

/** `segno` and `coda` mark the start of a bar; the others take effect at its end. */
export type NavigationMark = 'segno' | 'coda' | 'to-coda' | 'fine' | 'da-capo' | 'dal-segno';

export interface WrittenNote extends SequenceNote {
  /** Tells apart the staves of one part. */
  staff: string;
  isTiedToPrevious: boolean;
  hasSyllable: boolean;
}

/** A bar as it stands on the page. Positions are in quarter notes from the start of the bar. */
export interface WrittenBar {
  length: number;
  meter: Meter;
  notes: WrittenNote[];
  chordChanges: ChordChange[];
  tempoChanges: TempoChange[];
  startsRepeat: boolean;
  /** How often the section that ends with this bar is played: 1 without a repeat sign. */
  playCount: number;
  /** The passes on which this bar is played; empty outside a first or second ending. */
  endingNumbers: number[];
  marks: NavigationMark[];
}

export interface WrittenPart {
  name: string;
  bars: WrittenBar[];
}

/** No song has more verses, and a range such as `1-999999999` must not be expanded. */
const MAX_ENDING_NUMBER = 99;

export function createBar(meter: Meter, endingNumbers: number[]): WrittenBar {
  return {
    length: 0,
    meter,
    notes: [],
    chordChanges: [],
    tempoChanges: [],
    startsRepeat: false,
    playCount: 1,
    endingNumbers,
    marks: [],
  };
}

/** Parses the label of an ending: `1`, `1, 2` or `1-3`. */
export function parseEndingNumbers(label: string): number[] {
  const numbers = new Set<number>();
  for (const [, first, last = first] of label.matchAll(/(\d+)(?:-(\d+))?/g)) {
    const lastNumber = Math.min(Number(last), MAX_ENDING_NUMBER);
    for (let number = Number(first); number <= lastNumber; number++) numbers.add(number);
  }
  return [...numbers];
}

/** Recognises a direction such as `D.S. al Coda` in the text above a staff. */
export function parseNavigationMark(text: string): NavigationMark | undefined {
  if (/\bD\.\s?C\b|^DC\b|\bda\s?capo/i.test(text)) return 'da-capo';
  if (/\bD\.\s?S\b|^DS\b|\bdal\s?segno/i.test(text)) return 'dal-segno';
  if (/^(to|al|da)\s?coda/i.test(text)) return 'to-coda';
  const word = text.toLowerCase().replace(/\W/g, '');
  return word === 'fine' || word === 'coda' || word === 'segno' ? word : undefined;
}

/** A coda sign after the first note of a bar can only be the point from which to jump. */
export function addNavigationMark(bar: WrittenBar, mark: NavigationMark, position: number): void {
  bar.marks.push(mark === 'coda' && position > 0 ? 'to-coda' : mark);
}
