// By path, because the package's entry point needs Node's types and the dev app has none.
import type { Note } from '../packages/melody/src/score';
import { encodeWav } from './encode-wav';
import { createSeededRandom, type SeededRandom } from './seeded-random';

export interface HumOptions {
  seed?: number;
  /** Time in the score; the hum starts with the first note from there on. */
  startSeconds?: number;
  /** Length of the clip. It ends in silence if the notes run out. */
  durationSeconds?: number;
  transposeSemitones?: number;
  /** Speed relative to the score: 2 is twice as fast. */
  tempoRatio?: number;
  /** Peak amplitude. Above 1 the clip is clipped. */
  gain?: number;
  sampleRate?: number;
  /** Size of the errors in pitch and timing: 0 is exact, 1 is an untrained singer. */
  imperfection?: number;
  timbre?: keyof typeof HARMONIC_AMPLITUDES;
}

const HARMONIC_AMPLITUDES = { hum: [0.55, 0.25, 0.12, 0.05, 0.03], whistle: [1] };

const DEFAULT_OPTIONS: Required<HumOptions> = {
  seed: 1,
  startSeconds: 0,
  durationSeconds: 10,
  transposeSemitones: 0,
  tempoRatio: 1,
  gain: 0.5,
  sampleRate: 16_000,
  imperfection: 0.5,
  timbre: 'hum',
};

const LEAD_IN_SECONDS = 0.2;
const NOTE_GAP_SECONDS = 0.04;
const FADE_SECONDS = 0.025;
const GLIDE_SECONDS = 0.025;
const VIBRATO_HZ = 5.5;
const NOISE_AMPLITUDE = 0.005;
// At an imperfection of 1: the vibrato's amplitude, and standard deviations for each note.
const VIBRATO_SEMITONES = 0.3;
const PITCH_ERROR_SEMITONES = 0.35;
const KEY_DRIFT_SEMITONES = 0.08;
const LOG_DURATION_ERROR = 0.12;

/** Returns the notes as the singer performs them, in the clip's time. */
function performNotes(notes: Note[], options: Required<HumOptions>, random: SeededRandom): Note[] {
  const drawError = (deviation: number): number =>
    deviation * options.imperfection * random.nextNormal();
  const remaining = notes.filter((note) => note.startSeconds >= options.startSeconds);
  const performed: Note[] = [];
  let startSeconds = LEAD_IN_SECONDS;
  let keyOffset = options.transposeSemitones;
  for (const [index, note] of remaining.entries()) {
    if (startSeconds >= options.durationSeconds) break;
    const timeScale = Math.exp(drawError(LOG_DURATION_ERROR)) / options.tempoRatio;
    const nextStart =
      remaining[index + 1]?.startSeconds ?? note.startSeconds + note.durationSeconds;
    const onsetInterval = (nextStart - note.startSeconds) * timeScale;
    keyOffset += drawError(KEY_DRIFT_SEMITONES);
    performed.push({
      startSeconds,
      durationSeconds: Math.min(note.durationSeconds * timeScale, onsetInterval - NOTE_GAP_SECONDS),
      pitch: note.pitch + keyOffset + drawError(PITCH_ERROR_SEMITONES),
    });
    startSeconds += onsetInterval;
  }
  return performed;
}

/** Renders `notes` as a hummed voice, in mono samples. Equal options give equal samples. */
export function synthesizeHumSamples(notes: Note[], humOptions: HumOptions = {}): Float32Array {
  const options = { ...DEFAULT_OPTIONS, ...humOptions };
  const { sampleRate, gain, imperfection } = options;
  const random = createSeededRandom(options.seed);
  const performed = performNotes(notes, options, random);
  const amplitudes = HARMONIC_AMPLITUDES[options.timbre];
  const samples = new Float32Array(Math.round(options.durationSeconds * sampleRate)).map(
    () => gain * NOISE_AMPLITUDE * (2 * random.nextUniform() - 1),
  );

  for (const [index, note] of performed.entries()) {
    const firstSample = Math.round(note.startSeconds * sampleRate);
    const sampleCount = Math.min(note.durationSeconds * sampleRate, samples.length - firstSample);
    const glideSemitones = (performed[index - 1] ?? note).pitch - note.pitch;
    let phase = 0;
    for (let offset = 0; offset < sampleCount; offset++) {
      const seconds = offset / sampleRate;
      const glide = glideSemitones * Math.exp(-seconds / GLIDE_SECONDS);
      const vibrato =
        imperfection * VIBRATO_SEMITONES * Math.sin(2 * Math.PI * VIBRATO_HZ * seconds);
      phase += (2 * Math.PI * 440 * 2 ** ((note.pitch + glide + vibrato - 69) / 12)) / sampleRate;
      const envelope = Math.min(
        1,
        seconds / FADE_SECONDS,
        (note.durationSeconds - seconds) / FADE_SECONDS,
      );
      for (let harmonic = 1; harmonic <= amplitudes.length; harmonic++) {
        samples[firstSample + offset] +=
          gain * envelope * amplitudes[harmonic - 1] * Math.sin(harmonic * phase);
      }
    }
  }
  return samples;
}

/** Renders `notes` as a hummed voice, in a mono WAV file. */
export function synthesizeHum(notes: Note[], options: HumOptions = {}): Uint8Array<ArrayBuffer> {
  return encodeWav(
    [synthesizeHumSamples(notes, options)],
    options.sampleRate ?? DEFAULT_OPTIONS.sampleRate,
  );
}
