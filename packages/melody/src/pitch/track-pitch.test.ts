import { describe, expect, it } from 'vitest';
import { createSeededRandom } from '../../../../dev/seeded-random';
import { synthesizeHumSamples } from '../../../../dev/synthesize-hum';
import { createNotes, TEST_SAMPLE_RATE } from '../../../../test/support/test-tunes';
import { trackPitch } from './track-pitch';

const PITCHES = [60, 64, 67, 62];
const NOTES = createNotes(PITCHES.map((pitch) => [pitch, 0.6]));
const NOTE_CENTRE_FRAMES = [25, 55, 85, 115];

function synthesizeSamples(notes, options) {
  return synthesizeHumSamples(notes, {
    sampleRate: TEST_SAMPLE_RATE,
    durationSeconds: 4,
    imperfection: 0,
    ...options,
  });
}

function trackNotePitches(samples, sampleRate = TEST_SAMPLE_RATE) {
  const pitchLine = trackPitch(samples, sampleRate);
  return NOTE_CENTRE_FRAMES.map((frame) => Math.round(pitchLine[frame] / 100));
}

describe('trackPitch', () => {
  it.each([
    ['a low male voice', -24, 'hum'],
    ['a high female voice', 17, 'hum'],
    ['whistling', 34, 'whistle'],
  ])('follows %s', (_, transposeSemitones, timbre) => {
    const samples = synthesizeSamples(NOTES, { transposeSemitones, timbre, sampleRate: 16_000 });

    expect(trackNotePitches(samples, 16_000)).toEqual(
      PITCHES.map((pitch) => pitch + transposeSemitones),
    );
  });

  it.each([8000, 11_025, 22_050, 44_100, 48_000])(
    'follows a voice sampled at %i Hz',
    (sampleRate) => {
      expect(trackNotePitches(synthesizeSamples(NOTES, { sampleRate }), sampleRate)).toEqual(
        PITCHES,
      );
    },
  );

  it('follows a voice in noise as loud as itself', () => {
    const random = createSeededRandom(1);
    const samples = synthesizeSamples(NOTES).map((sample) => sample + 0.22 * random.nextNormal());

    expect(trackNotePitches(samples)).toEqual(PITCHES);
  });

  it('ignores a steady tone that is louder than the voice', () => {
    const samples = synthesizeSamples(NOTES, { gain: 0.1 }).map(
      (sample, index) => sample + 0.2 * Math.sin((2 * Math.PI * 120 * index) / TEST_SAMPLE_RATE),
    );

    expect(trackNotePitches(samples)).toEqual(PITCHES);
  });

  it('keeps a real leap of more than an octave', () => {
    const pitches = [52, 50, 64, 52];

    expect(
      trackNotePitches(synthesizeSamples(createNotes(pitches.map((pitch) => [pitch, 0.6])))),
    ).toEqual(pitches);
  });

  it('does not follow a quieter second voice after the singer stops', () => {
    const otherNotes = createNotes([56, 53, 58, 51, 54, 57, 49, 55].map((pitch) => [pitch, 0.45]));
    const otherVoice = synthesizeSamples(otherNotes, { gain: 0.1 });
    const samples = synthesizeSamples(NOTES).map((sample, index) => sample + otherVoice[index]);

    expect(Math.max(...trackPitch(samples, TEST_SAMPLE_RATE).slice(150))).toBe(0);
  });

  it('marks a dip in level within one pitch as a gap', () => {
    const samples = synthesizeSamples(createNotes([[60, 2]])).map((sample, index) =>
      Math.abs(index / TEST_SAMPLE_RATE - 1) < 0.04 ? 0.25 * sample : sample,
    );
    const pitchLine = trackPitch(samples, TEST_SAMPLE_RATE);

    expect([40, 50, 60].map((frame) => pitchLine[frame] > 0)).toEqual([true, false, true]);
  });

  it('leaves digital silence unvoiced', () => {
    expect(trackPitch(new Float32Array(TEST_SAMPLE_RATE), TEST_SAMPLE_RATE)).toEqual(
      Array(50).fill(0),
    );
  });
});
