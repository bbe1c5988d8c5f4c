import { PITCH_LINE_FRAMES_PER_SECOND } from '@anouta/core';
import FFT from 'fft.js';
import { getMean, getQuantile, getSum } from '../statistics';
import { SPECTRUM } from '../tunables';

export interface SpectralPeak {
  frequencyHz: number;
  /** Power above the noise floor. */
  power: number;
  /** Compressed power, so that weak harmonics count too. */
  weight: number;
}

const HOP_SAMPLES = SPECTRUM.sampleRateHz / PITCH_LINE_FRAMES_PER_SECOND;
const BIN_HZ = SPECTRUM.sampleRateHz / SPECTRUM.fftSamples;
const BIN_COUNT = Math.ceil(SPECTRUM.maxPeakHz / BIN_HZ);
/** Neighbouring frames overlap, so the noise floor needs only some of them. */
const NOISE_FRAME_STRIDE = 5;

const fft = new FFT(SPECTRUM.fftSamples);

function computePowerSpectra(samples: Float32Array): Float64Array[] {
  const { windowSamples, fftSamples } = SPECTRUM;
  const hannWindow = Float64Array.from(
    { length: windowSamples },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / windowSamples) ** 2,
  );
  const padded = new Float32Array(samples.length + windowSamples);
  padded.set(samples, windowSamples / 2);
  const frameCount = Math.floor(samples.length / HOP_SAMPLES);
  const powers = new Float64Array(frameCount * BIN_COUNT);
  const input = new Float64Array(fftSamples);
  const output = new Float64Array(2 * fftSamples);

  return Array.from({ length: frameCount }, (_, frame) => {
    for (let index = 0; index < windowSamples; index++) {
      input[index] = padded[frame * HOP_SAMPLES + index] * hannWindow[index];
    }
    fft.realTransform(output, input);
    const spectrum = powers.subarray(frame * BIN_COUNT, (frame + 1) * BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      spectrum[bin] = output[2 * bin] * output[2 * bin] + output[2 * bin + 1] * output[2 * bin + 1];
    }
    return spectrum;
  });
}

/** Estimates the stationary noise power of each bin. Digital silence says nothing of the room. */
function estimateNoiseFloor(spectra: Float64Array[]): Float64Array {
  const sampled = spectra.filter(
    (spectrum, frame) => frame % NOISE_FRAME_STRIDE === 0 && getSum(spectrum) > 0,
  );
  const floor = Float64Array.from({ length: BIN_COUNT }, (_, bin) =>
    getQuantile(
      sampled.map((spectrum) => spectrum[bin]),
      SPECTRUM.noiseQuantile,
    ),
  );
  const radius = SPECTRUM.noiseSmoothingBins;
  return floor.map((_, bin) =>
    getMean(floor.subarray(Math.max(0, bin - radius), bin + radius + 1)),
  );
}

/** Returns the offset in bins of a peak's true maximum, by a parabola through the log powers. */
function interpolatePeak(spectrum: Float64Array, bin: number): number {
  const rise = Math.log(spectrum[bin] / spectrum[bin - 1]);
  const fall = Math.log(spectrum[bin] / spectrum[bin + 1]);
  return (rise - fall) / (2 * (rise + fall)) || 0;
}

function pickPeaks(spectrum: Float64Array, noiseFloor: Float64Array): SpectralPeak[] {
  const firstBin = Math.floor(SPECTRUM.minPeakHz / BIN_HZ);
  let maxPower = 0;
  for (let bin = firstBin; bin < BIN_COUNT; bin++) {
    if (spectrum[bin] > maxPower) maxPower = spectrum[bin];
  }
  const minPower = maxPower * SPECTRUM.minPeakToMax;

  const peaks: SpectralPeak[] = [];
  for (let bin = firstBin; bin < BIN_COUNT - 1; bin++) {
    const power = spectrum[bin] - SPECTRUM.minPeakToNoise * noiseFloor[bin];
    if (
      power > minPower &&
      spectrum[bin] > spectrum[bin - 1] &&
      spectrum[bin] >= spectrum[bin + 1]
    ) {
      const frequencyHz = (bin + interpolatePeak(spectrum, bin)) * BIN_HZ;
      peaks.push({ frequencyHz, power, weight: power ** SPECTRUM.peakPowerExponent });
    }
  }
  return peaks.sort((a, b) => b.power - a.power).slice(0, SPECTRUM.maxPeaksPerFrame);
}

/** Returns each frame's peaks above the noise floor, strongest first. */
export function findSpectralPeaks(samples: Float32Array): SpectralPeak[][] {
  const spectra = computePowerSpectra(samples);
  const noiseFloor = estimateNoiseFloor(spectra);
  return spectra.map((spectrum) => pickPeaks(spectrum, noiseFloor));
}
