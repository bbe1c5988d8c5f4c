import { getSum } from '../../statistics';
import { NATURAL_PITCH_CLASSES } from '../chord-symbols';
import {
  addNavigationMark,
  createBar,
  parseEndingNumbers,
  type WrittenBar,
} from '../notation/written-bar';
import { COMMON_TIME, createMeter, getBarLength } from '../sequence';
import { readNavigationMarks, readTempo } from './musicxml-directions';
import { readHarmony } from './musicxml-harmony';
import { findElement, findElements, readNumber, readText, type XmlElement } from './xml-element';

/** Reads the measures of one `<part>` in order, carrying its attributes from each to the next. */
export class MusicXmlPartReader {
  private divisionsPerQuarter = 1;
  private transposeSemitones = 0;
  private openEndingNumbers: number[] = [];
  private bar = createBar(COMMON_TIME, []);
  private position = 0;
  private latestNoteStart = 0;

  readMeasure(measure: XmlElement): WrittenBar {
    this.bar = createBar(this.bar.meter, this.openEndingNumbers);
    this.position = 0;
    for (const element of measure.children) {
      if (element.name === 'note') this.readNote(element);
      else if (element.name === 'forward') this.movePosition(this.readLength(element));
      else if (element.name === 'backup') this.movePosition(-this.readLength(element));
      else if (element.name === 'attributes') this.readAttributes(element);
      else if (element.name === 'harmony') this.readChord(element);
      else if (element.name === 'barline') this.readBarLine(element);
      else if (['direction', 'sound'].includes(element.name)) this.readDirection(element);
    }
    this.bar.length ||= getBarLength(this.bar.meter);
    return this.bar;
  }

  private readLength(element: XmlElement, childName = 'duration'): number {
    return readNumber(element, childName) / this.divisionsPerQuarter;
  }

  private movePosition(length: number): void {
    this.position = Math.max(0, this.position + length);
    this.bar.length = Math.max(this.bar.length, this.position);
  }

  private readAttributes(attributes: XmlElement): void {
    this.divisionsPerQuarter = readNumber(attributes, 'divisions') || this.divisionsPerQuarter;
    const numerator = getSum(readText(attributes, 'time', 'beats').split('+').map(Number));
    const denominator = Number(readText(attributes, 'time', 'beat-type'));
    this.bar.meter = createMeter(numerator, denominator) ?? this.bar.meter;
    const transpose = findElement(attributes, 'transpose');
    if (transpose) {
      this.transposeSemitones =
        readNumber(transpose, 'chromatic') + 12 * readNumber(transpose, 'octave-change');
    }
  }

  private readNote(note: XmlElement): void {
    if (findElement(note, 'grace')) return;
    const length = this.readLength(note);
    if (!findElement(note, 'chord')) {
      this.latestNoteStart = this.position;
      this.movePosition(length);
    }
    const pitch = findElement(note, 'pitch');
    if (!pitch || findElement(note, 'cue') || readText(note, 'notehead') === 'slash') return;

    const ties = [...findElements(note, 'tie'), ...findElements(note, 'notations', 'tied')];
    this.bar.notes.push({
      start: this.latestNoteStart,
      length,
      pitch: Math.round(readPitch(pitch) + this.transposeSemitones),
      staff: readText(note, 'staff') || '1',
      isTiedToPrevious: ties.some((tie) => tie.attributes.type === 'stop'),
      hasSyllable: findElement(note, 'lyric') !== undefined,
    });
  }

  private readChord(harmony: XmlElement): void {
    const pitchClasses = readHarmony(harmony, this.transposeSemitones);
    const start = Math.max(0, this.position + this.readLength(harmony, 'offset'));
    if (pitchClasses) this.bar.chordChanges.push({ start, pitchClasses });
  }

  private readDirection(direction: XmlElement): void {
    const quartersPerMinute = readTempo(direction);
    if (quartersPerMinute) this.bar.tempoChanges.push({ start: this.position, quartersPerMinute });
    for (const mark of readNavigationMarks(direction)) {
      addNavigationMark(this.bar, mark, this.position);
    }
  }

  private readBarLine(barLine: XmlElement): void {
    for (const { name, attributes } of barLine.children) {
      if (name === 'segno' || name === 'coda') {
        addNavigationMark(this.bar, name, this.position);
      } else if (name === 'ending' && attributes.type === 'start') {
        this.openEndingNumbers = parseEndingNumbers(attributes.number ?? '');
        this.bar.endingNumbers = this.openEndingNumbers;
      } else if (name === 'ending') {
        this.openEndingNumbers = [];
      } else if (name === 'repeat' && attributes.direction === 'forward') {
        this.bar.startsRepeat = true;
      } else if (name === 'repeat') {
        this.bar.playCount = Math.max(2, Number(attributes.times) || 2);
        this.openEndingNumbers = [];
      }
    }
  }
}

function readPitch(pitch: XmlElement): number {
  const pitchClass = NATURAL_PITCH_CLASSES[readText(pitch, 'step')];
  return 12 * (readNumber(pitch, 'octave') + 1) + pitchClass + readNumber(pitch, 'alter');
}
