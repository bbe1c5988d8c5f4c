import decode from 'audio-decode';
import detectAudioType from 'audio-type';
import { ClipError } from './clip-error';
import { validateMp4, validateWav, validateWebm } from './validate-container';

export interface AudioClip {
  /** Mono. */
  samples: Float32Array;
  sampleRate: number;
  mediaType: string;
}

export interface DurationLimits {
  minSeconds: number;
  maxSeconds: number;
}

interface ClipFormat {
  name: 'm4a' | 'webm' | 'wav' | 'mp3';
  mediaType: string;
  /** Small enough that decoding stops soon after `maxSeconds`, even at the lowest bit rate. */
  chunkBytes: number;
  validate?: (file: Buffer, maxSeconds: number) => void;
}

const CLIP_FORMATS: ClipFormat[] = [
  { name: 'm4a', mediaType: 'audio/mp4', chunkBytes: 262_144, validate: validateMp4 },
  { name: 'webm', mediaType: 'audio/webm', chunkBytes: 4_096, validate: validateWebm },
  { name: 'wav', mediaType: 'audio/wav', chunkBytes: 262_144, validate: validateWav },
  { name: 'mp3', mediaType: 'audio/mpeg', chunkBytes: 16_384 },
];

const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 96_000;

async function* readChunks(file: Uint8Array, chunkBytes: number): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.length; offset += chunkBytes) {
    yield file.subarray(offset, offset + chunkBytes);
  }
}

/** Averages the channels. Floating-point WAV can hold NaN and infinities, which become silence. */
function mixToMono(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0].length);
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) {
      if (Number.isFinite(channel[index])) mono[index] += channel[index] / channels.length;
    }
  }
  return mono;
}

function concatenateBlocks(blocks: Float32Array[], sampleCount: number): Float32Array {
  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for (const block of blocks) {
    samples.set(block, offset);
    offset += block.length;
  }
  return samples;
}

async function decodeFile(
  file: Uint8Array,
  format: ClipFormat,
  maxSeconds: number,
): Promise<AudioClip> {
  const blocks: Float32Array[] = [];
  let sampleCount = 0;
  let sampleRate = MIN_SAMPLE_RATE;
  for await (const block of decode(readChunks(file, format.chunkBytes), format.name)) {
    sampleRate = block.sampleRate;
    if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
      throw new ClipError(
        'not_audio',
        `The sample rate is ${sampleRate} Hz; expected ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}.`,
      );
    }
    sampleCount += block.channelData[0].length;
    if (sampleCount > maxSeconds * sampleRate) {
      throw new ClipError('too_long', `The clip is longer than ${maxSeconds} seconds.`);
    }
    blocks.push(mixToMono(block.channelData));
  }
  const samples = concatenateBlocks(blocks, sampleCount);
  return { samples, sampleRate, mediaType: format.mediaType };
}

/** Decodes m4a/AAC, WebM/Opus, WAV or MP3. Throws a `ClipError` for any other content. */
export async function decodeClip(bytes: Uint8Array, limits: DurationLimits): Promise<AudioClip> {
  if (bytes.length === 0) throw new ClipError('empty', 'The clip is empty.');
  // Copied because audio-type ignores a view's byteOffset.
  const file = new Uint8Array(bytes);
  const format = CLIP_FORMATS.find(({ name }) => name === detectAudioType(file));
  if (!format) throw new ClipError('not_audio', 'The clip is not m4a, WebM, WAV or MP3 audio.');

  let clip: AudioClip;
  try {
    format.validate?.(Buffer.from(file.buffer), limits.maxSeconds);
    clip = await decodeFile(file, format, limits.maxSeconds);
  } catch (cause) {
    if (cause instanceof ClipError) throw cause;
    throw new ClipError('not_audio', `The clip is not valid ${format.mediaType}.`, { cause });
  }
  if (clip.samples.length < limits.minSeconds * clip.sampleRate) {
    throw new ClipError('too_short', `The clip is shorter than ${limits.minSeconds} seconds.`);
  }
  return clip;
}
