import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createMusicXmlFile, createXmlNote } from '../../../../../test/support/score-files';
import { readScore } from '../read-score';
import { SCORE_LIMITS } from '../score-limits';

const [C, D, E, F] = ['C4', 'D4', 'E4', 'F4'].map((name) => createXmlNote(name, 4));
const TEMPO = '<sound tempo="60"/>';
const REPEAT = '<barline><repeat direction="backward"/></barline>';

const createEnding = (number: number, notes: string) =>
  `<barline><ending number="${number}" type="start"/></barline>${notes}<barline><ending number="${number}" type="stop"/></barline>`;
const createDirection = (content: string) =>
  `<direction><direction-type>${content}</direction-type></direction>`;
const readXml = (...parts: string[][]) => readScore(createMusicXmlFile(...parts), 'a.musicxml');
const readPitches = (...parts: string[][]) => readXml(...parts).notes.map((note) => note.pitch);

describe('MusicXML notes', () => {
  it('joins tied notes', () => {
    const { notes } = readXml([TEMPO + C, createXmlNote('C4', 2, '<tie type="stop"/>')]);
    expect(notes).toEqual([{ startSeconds: 0, durationSeconds: 6, pitch: 60 }]);
  });

  it('takes the upper of two voices on a staff', () => {
    const lowerVoice = createXmlNote('C4', 2) + createXmlNote('D4', 2);
    expect(
      readPitches([
        `${lowerVoice}<backup><duration>4</duration></backup>${createXmlNote('A4', 4)}`,
      ]),
    ).toEqual([69]);
  });

  it('leaves out grace and cue notes', () => {
    expect(
      readPitches([createXmlNote('B4', 1, '<grace/>') + createXmlNote('A4', 1, '<cue/>') + C]),
    ).toEqual([60]);
  });

  it('gives the sounding pitch of a transposing instrument', () => {
    expect(
      readPitches([
        `<attributes><transpose><chromatic>-2</chromatic></transpose></attributes>${D}`,
      ]),
    ).toEqual([60]);
  });

  it('prefers the part that has lyrics', () => {
    const sung = ['C4', 'D4'].map((name) =>
      createXmlNote(name, 4, '<lyric><text>la</text></lyric>'),
    );
    expect(readPitches([E, F], sung)).toEqual([60, 62]);
  });

  it('reads a dotted metronome mark', () => {
    const mark =
      '<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 80</per-minute></metronome>';
    expect(readXml([createDirection(mark) + C]).notes[0].durationSeconds).toBe(2);
  });

  it('reads a chord symbol with an altered root', () => {
    const harmony =
      '<harmony><root><root-step>B</root-step><root-alter>-1</root-alter></root><kind>minor-seventh</kind></harmony>';
    expect(readXml([TEMPO + C, harmony + F]).chords).toEqual([
      { startSeconds: 4, durationSeconds: 4, pitchClasses: [10, 1, 5, 8] },
    ]);
  });
});

describe('MusicXML repeats', () => {
  it('unrolls first and second endings', () => {
    expect(readPitches([C, createEnding(1, D) + REPEAT, createEnding(2, E), F])).toEqual([
      60, 62, 60, 64, 65,
    ]);
  });

  it('follows D.S. al Coda in playback attributes', () => {
    const measures = [
      C,
      `<sound segno="s"/>${D}<sound tocoda="c"/>`,
      `${E}<sound dalsegno="s"/>`,
      `<sound coda="c"/>${F}`,
    ];
    expect(readPitches(measures)).toEqual([60, 62, 64, 62, 65]);
  });

  it('follows D.C. al Fine that is only printed', () => {
    const measures = [
      C + createDirection('<words>Fine</words>'),
      D + createDirection('<words>D.C. al Fine</words>'),
    ];
    expect(readPitches(measures)).toEqual([60, 62, 60]);
  });

  it('rejects a repeat that never ends', () => {
    const endless = '<barline><repeat direction="backward" times="2000000000"/></barline>';
    expect(() => readXml([C + endless])).toThrow('more than 5000 bars');
  });
});

describe('MusicXML files', () => {
  it('reads the score that the container of an .mxl names', () => {
    const archive = zipSync({
      'META-INF/container.xml': Buffer.from(
        '<container><rootfiles><rootfile full-path="main.xml"/></rootfiles></container>',
      ),
      'flute.xml': createMusicXmlFile([F]),
      'main.xml': createMusicXmlFile([D]),
    });
    expect(readScore(archive, 'a.mxl').notes).toMatchObject([{ pitch: 62 }]);
  });

  it('reads UTF-16, as some notation programs write it', () => {
    const file = Buffer.from(`\ufeff${createMusicXmlFile([D])}`, 'utf16le');
    expect(readScore(file, 'a.musicxml').notes).toMatchObject([{ pitch: 62 }]);
  });

  it('rejects an .mxl that unpacks past the limit', () => {
    const archive = zipSync({ 'a.xml': new Uint8Array(SCORE_LIMITS.maxMusicXmlBytes + 1) });
    expect(() => readScore(archive, 'a.mxl')).toThrow(
      `the limit is ${SCORE_LIMITS.maxMusicXmlBytes}`,
    );
  });

  it('unpacks no more of an .mxl than the size that it declares', () => {
    const archive = Buffer.from(zipSync({ 'a.xml': createMusicXmlFile(Array(500).fill(C)) }));
    const declaredSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(100, declaredSizeOffset);
    expect(() => readScore(archive, 'a.mxl')).toThrow('invalid XML');
  });

  it('rejects XML that is cut short', () => {
    expect(() => readScore(createMusicXmlFile([C, D]).subarray(0, -30), 'a.xml')).toThrow(
      'invalid XML',
    );
  });

  it('names the root element of other XML', () => {
    expect(() => readScore(Buffer.from('<html></html>'), 'a.xml')).toThrow(
      'root element is <html>',
    );
  });
});
