import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeWav } from '../../../../dev/encode-wav';
import { ClipError } from './clip-error';
import { decodeClip } from './decode-clip';

const DURATION_LIMITS = { minSeconds: 3, maxSeconds: 60 };

function readFixture(fileName) {
  return readFileSync(new URL(`../../../../test/fixtures/clips/${fileName}`, import.meta.url));
}

function createTone(seconds, sampleRate = 8000) {
  return new Float32Array(seconds * sampleRate).map(
    (_, index) => 0.5 * Math.sin((2 * Math.PI * 440 * index) / sampleRate),
  );
}

function measureFrequency({ samples, sampleRate }) {
  const second = samples.subarray(sampleRate, 2 * sampleRate);
  return second.filter((sample, index) => sample >= 0 && second[index - 1] < 0).length;
}

async function expectRefusal(bytes, reason) {
  await expect(decodeClip(bytes, DURATION_LIMITS)).rejects.toMatchObject({ reason });
}

const WAV_TONE = Buffer.from(encodeWav([createTone(4)], 8000));
const TONES = [
  ['m4a', 'audio/mp4', readFixture('tone.m4a')],
  ['WebM', 'audio/webm', readFixture('tone.webm')],
  ['WebM of unknown size', 'audio/webm', readFixture('tone-live.webm')],
  ['MP3', 'audio/mpeg', readFixture('tone.mp3')],
  ['WAV', 'audio/wav', WAV_TONE],
];

describe('decodeClip', () => {
  it.each(TONES)('decodes %s', async (_, mediaType, bytes) => {
    const clip = await decodeClip(bytes, DURATION_LIMITS);

    expect(clip.mediaType).toBe(mediaType);
    expect(clip.samples.length / clip.sampleRate).toBeCloseTo(4, 0);
    expect(measureFrequency(clip)).toBeCloseTo(440, -1);
  });

  it('keeps a voice that is only in the right channel', async () => {
    const bytes = encodeWav([new Float32Array(32_000), createTone(4)], 8000);

    expect(measureFrequency(await decodeClip(bytes, DURATION_LIMITS))).toBeCloseTo(440, -1);
  });

  it('decodes a view into a larger buffer', async () => {
    const view = Buffer.concat([Buffer.alloc(3), WAV_TONE]).subarray(3);

    expect((await decodeClip(view, DURATION_LIMITS)).samples).toHaveLength(32_000);
  });

  it('decodes a streamed WAV whose sizes are placeholders', async () => {
    const bytes = Buffer.from(WAV_TONE).fill(0xff, 4, 8).fill(0xff, 40, 44);

    expect((await decodeClip(bytes, DURATION_LIMITS)).samples).toHaveLength(32_000);
  });

  it('refuses an empty clip', () => expectRefusal(new Uint8Array(), 'empty'));

  it('refuses text', () => expectRefusal(Buffer.from('This is not audio.'), 'not_audio'));

  it('refuses a clip under minSeconds', () =>
    expectRefusal(encodeWav([createTone(2)], 8000), 'too_short'));

  it('refuses a sample rate too low to hold a voice', () =>
    expectRefusal(encodeWav([createTone(4, 100)], 100), 'not_audio'));

  it.each([
    ['m4a', readFixture('tone.m4a')],
    ['WebM', readFixture('tone.webm')],
    ['WAV', WAV_TONE],
  ])('refuses a truncated %s file', (_, bytes) =>
    expectRefusal(bytes.subarray(0, Math.floor(0.85 * bytes.length)), 'truncated'),
  );

  it.each(['silence-15-minutes.m4a', 'silence-90-seconds.webm'])(
    'refuses the small but long file %s',
    (fileName) => expectRefusal(readFixture(fileName), 'too_long'),
  );

  it('refuses an m4a that declares billions of packets without allocating them', async () => {
    const bytes = readFixture('tone.m4a');
    bytes.writeUInt32BE(1, bytes.indexOf('stsz') + 8);
    bytes.writeUInt32BE(4e9, bytes.indexOf('stsz') + 12);

    await expectRefusal(bytes, 'too_long');
  });

  it.each(TONES)(
    'either decodes a corrupted %s file or throws a ClipError',
    async (_, __, original) => {
      // Headers and tables are at either end of a file.
      const edit = fc.tuple(fc.integer({ min: -1500, max: 600 }), fc.nat(255));
      const property = fc.asyncProperty(
        fc.array(edit, { minLength: 5, maxLength: 60 }),
        async (edits) => {
          const bytes = Buffer.from(original);
          for (const [offset, value] of edits)
            bytes[(offset + bytes.length) % bytes.length] = value;

          await decodeClip(bytes, DURATION_LIMITS).then(
            ({ samples }) => expect(samples.every(Number.isFinite)).toBe(true),
            (error) => expect(error).toBeInstanceOf(ClipError),
          );
        },
      );
      await fc.assert(property, { seed: 1, numRuns: 30 });
    },
  );
});
