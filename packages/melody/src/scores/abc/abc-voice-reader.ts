import type {
  ChordProperties,
  Meter as AbcMeter,
  TempoProperties,
  TuneLine,
  VoiceItem,
  VoiceItemBar,
  VoiceItemNote,
} from 'abcjs';

import { parseChordSymbol } from '../chord-symbols';
import {
  addNavigationMark,
  createBar,
  type NavigationMark,
  parseEndingNumbers,
  parseNavigationMark,
  type WrittenBar,
} from '../notation/written-bar';
import { checkBarCount } from '../score-limits';
import { COMMON_TIME, createMeter, getBarLength } from '../sequence';
import { AbcPitchResolver } from './abc-pitches';
import type { AbcSection } from './abc-sections';

type AbcStaff = NonNullable<TuneLine['staff']>[number];

interface Annotated {
  chord?: ChordProperties[];
  decoration?: string[];
}

/** Adds the documented properties that the type declarations of abcjs leave out. */
interface AbcNote extends VoiceItemNote, Annotated {
  tripletMultiplier?: number;
  endTriplet?: boolean;
  lyric?: unknown[];
}

/** Collects the bars of one voice from the lines that abcjs has parsed. */
export class AbcVoiceReader {
  private readonly pitchResolver = new AbcPitchResolver();
  private section: AbcSection = { label: '', bars: [] };
  private readonly sections = [this.section];
  private bar = createBar(COMMON_TIME, []);
  private previousBar: WrittenBar | undefined;
  private barCount = 0;
  private tupletRatio = 1;

  constructor(headerTempo: TempoProperties | undefined) {
    if (headerTempo) this.readTempo(headerTempo);
  }

  readLine(staff: AbcStaff, items: VoiceItem[]): void {
    if (staff.key) this.pitchResolver.setKey(staff.key);
    if (staff.meter) this.readMeter(staff.meter);
    for (const item of items) {
      if (item.el_type === 'note') this.readNote(item);
      else if (item.el_type === 'bar') this.readBarLine(item);
      else if (item.el_type === 'key') this.pitchResolver.setKey(item);
      else if (item.el_type === 'meter') this.readMeter(item);
      else if (item.el_type === 'tempo') this.readTempo(item);
      else if (item.el_type === 'part') this.startSection(item.title);
    }
  }

  finishSections(): AbcSection[] {
    this.closeBar();
    return this.sections;
  }

  private startSection(label: string): void {
    this.closeBar();
    this.section = { label, bars: [] };
    this.sections.push(this.section);
  }

  private readMeter({ type, value: [fraction] = [] }: AbcMeter): void {
    if (type === 'common_time') this.bar.meter = COMMON_TIME;
    else if (type === 'cut_time') this.bar.meter = { numerator: 2, denominator: 2 };
    else {
      this.bar.meter = createMeter(Number(fraction?.num), Number(fraction?.den)) ?? this.bar.meter;
    }
  }

  private readTempo({ bpm, duration = [1 / 4] }: TempoProperties): void {
    if (!bpm) return;
    const beatLength = 4 * duration.reduce((sum, length) => sum + length, 0);
    this.bar.tempoChanges.push({ start: this.bar.length, quartersPerMinute: bpm * beatLength });
  }

  private readNote(note: AbcNote): void {
    this.readChordSymbol(note);
    for (const mark of listMarks(note)) addNavigationMark(this.bar, mark, this.bar.length);
    if (note.rest?.type === 'spacer') return;
    if (note.rest?.type.endsWith('multimeasure')) return this.addRestBars(note.rest.text ?? 1);

    this.tupletRatio = note.tripletMultiplier ?? this.tupletRatio;
    const length = 4 * note.duration * this.tupletRatio;
    if (note.endTriplet) this.tupletRatio = 1;
    for (const pitch of note.pitches ?? []) {
      this.bar.notes.push({
        start: this.bar.length,
        length,
        pitch: this.pitchResolver.resolvePitch(pitch),
        staff: '',
        isTiedToPrevious: pitch.endTie === true,
        hasSyllable: note.lyric !== undefined,
      });
    }
    this.bar.length += length;
  }

  private readChordSymbol({ chord = [] }: Annotated): void {
    const [symbol] = chord.find(({ position }) => position === 'default')?.name.split('\n') ?? [];
    const pitchClasses = symbol && parseChordSymbol(symbol);
    if (pitchClasses) this.bar.chordChanges.push({ start: this.bar.length, pitchClasses });
  }

  private addRestBars(barCount: number): void {
    for (let index = 0; index < barCount; index++) {
      this.closeBar();
      this.bar.length = getBarLength(this.bar.meter);
    }
  }

  private readBarLine(barLine: VoiceItemBar): void {
    this.closeBar();
    const { type, startEnding, endEnding } = barLine;
    const { bar: nextBar, previousBar } = this;
    if (previousBar && ['bar_right_repeat', 'bar_dbl_repeat'].includes(type)) {
      previousBar.playCount = 2;
    }
    if (['bar_left_repeat', 'bar_dbl_repeat'].includes(type)) nextBar.startsRepeat = true;
    if (endEnding) nextBar.endingNumbers = [];
    if (startEnding) nextBar.endingNumbers = parseEndingNumbers(startEnding);
    this.readChordSymbol(barLine);
    for (const mark of listMarks(barLine)) {
      const markedBar = mark === 'segno' || mark === 'coda' ? nextBar : previousBar;
      markedBar?.marks.push(mark);
    }
  }

  private closeBar(): void {
    if (this.bar.length === 0) return;
    checkBarCount(++this.barCount);
    this.section.bars.push(this.bar);
    this.previousBar = this.bar;
    this.bar = createBar(this.bar.meter, this.bar.endingNumbers);
    this.pitchResolver.startBar();
  }
}

function listMarks({ chord = [], decoration = [] }: Annotated): NavigationMark[] {
  const texts = [...decoration, ...chord.flatMap(({ name }) => name.split('\n'))];
  return texts.flatMap((text) => parseNavigationMark(text) ?? []);
}
