import { PITCH_TRACKING } from '../tunables';
import type { SpectralPeak } from './spectral-peaks';

export interface PitchCandidate {
  /** MIDI note number, with a fraction. */
  pitch: number;
  salience: number;
}

const MAX_HARMONIC = 16;
const KERNEL_STEPS_PER_HARMONIC = 64;
/** Distance from a whole harmonic number within which a peak is that harmonic. */
const HARMONIC_TOLERANCE = 0.15;
const DUPLICATE_SEMITONES = 0.5;

/**
 * What a peak at `ratio` times a fundamental says for it. A peak between two harmonics counts
 * against it, which rules out the octave above; the decay rules out the octave below.
 */
function getHarmonicEvidence(ratio: number): number {
  if (ratio < 0.5) return -0.5;
  const closeness = (1 + Math.cos(2 * Math.PI * ratio)) / 2;
  return (1.5 * closeness ** 2 - 0.5) * Math.max(1, ratio) ** -PITCH_TRACKING.harmonicDecayExponent;
}

const HARMONIC_KERNEL = Float64Array.from(
  { length: (MAX_HARMONIC + 0.5) * KERNEL_STEPS_PER_HARMONIC },
  (_, step) => getHarmonicEvidence((step + 0.5) / KERNEL_STEPS_PER_HARMONIC),
);

function computeSalience(peaks: SpectralPeak[], fundamentalHz: number): number {
  let salience = 0;
  let oddSalience = 0;
  for (const { frequencyHz, weight } of peaks) {
    const ratio = frequencyHz / fundamentalHz;
    const step = Math.floor(ratio * KERNEL_STEPS_PER_HARMONIC);
    if (step >= HARMONIC_KERNEL.length) continue;
    const evidence = weight * HARMONIC_KERNEL[step];
    salience += evidence;
    if (evidence > 0 && Math.round(ratio) % 2 === 1) oddSalience += evidence;
  }
  // A fundamental with even harmonics alone is the octave below the real one.
  const { evenOnlyFactor, oddHarmonicGain } = PITCH_TRACKING;
  return Math.min(salience, evenOnlyFactor * salience + oddHarmonicGain * oddSalience);
}

export function isHarmonic({ frequencyHz }: SpectralPeak, fundamentalHz: number): boolean {
  const ratio = frequencyHz / fundamentalHz;
  return Math.abs(ratio - Math.max(1, Math.round(ratio))) < HARMONIC_TOLERANCE;
}

/** Returns the weighted mean of the fundamentals implied by the harmonics of `estimateHz`. */
function refineFundamental(peaks: SpectralPeak[], estimateHz: number): number {
  let frequencySum = 0;
  let harmonicSum = 0;
  for (const peak of peaks) {
    if (!isHarmonic(peak, estimateHz)) continue;
    frequencySum += peak.weight * peak.frequencyHz;
    harmonicSum += peak.weight * Math.round(peak.frequencyHz / estimateHz);
  }
  return frequencySum / harmonicSum;
}

/** Returns the fundamentals that best explain one frame's peaks, most salient first. */
export function findPitchCandidates(peaks: SpectralPeak[]): PitchCandidate[] {
  const candidates: PitchCandidate[] = [];
  for (const peak of peaks.slice(0, PITCH_TRACKING.sourcePeakCount)) {
    for (let divisor = 1; divisor <= PITCH_TRACKING.maxSubharmonic; divisor++) {
      const estimateHz = peak.frequencyHz / divisor;
      if (estimateHz < PITCH_TRACKING.minHz || estimateHz > PITCH_TRACKING.maxHz) continue;
      const fundamentalHz = refineFundamental(peaks, estimateHz);
      const pitch = 69 + 12 * Math.log2(fundamentalHz / 440);
      if (candidates.some((other) => Math.abs(other.pitch - pitch) < DUPLICATE_SEMITONES)) continue;
      const salience = computeSalience(peaks, fundamentalHz);
      if (salience > 0) candidates.push({ pitch, salience });
    }
  }
  return candidates
    .sort((a, b) => b.salience - a.salience)
    .slice(0, PITCH_TRACKING.maxCandidatesPerFrame);
}
