import { clampValue } from '../statistics';
import { INDEXING } from '../tunables';
import type { Contour } from './contour';

const { dimensionCount } = INDEXING;
const PHASE_COUNT = 256;
/** Maps the coefficients of all but the widest melodies into a signed byte. */
const QUANTIZATION_SCALE = 45;
/** In semitones². Keeps the normalisation from magnifying a flat window. */
const VARIANCE_FLOOR = 0.25;

/** The integral of each cosine basis function, from 0 to each phase of the window. */
const BASIS_INTEGRALS = Float64Array.from(
  { length: (PHASE_COUNT + 1) * dimensionCount },
  (_, index) => {
    const phase = Math.floor(index / dimensionCount) / PHASE_COUNT;
    const frequency = Math.PI * ((index % dimensionCount) + 1);
    return (Math.SQRT2 * Math.sin(frequency * phase)) / frequency;
  },
);

const coefficients = new Float64Array(dimensionCount);

/**
 * Writes the shape of steps [start, end) to `vector`: the low cosine coefficients of the pitch
 * over normalised time, without the mean. It depends on neither key nor tempo.
 */
export function writeShapeVector(
  { pitches, starts }: Contour,
  start: number,
  end: number,
  vector: Int8Array,
): void {
  const phasesPerSecond = PHASE_COUNT / (starts[end] - starts[start]);
  coefficients.fill(0);
  // Integration by parts: a step function contributes only at its changes.
  for (let step = start + 1; step < end; step++) {
    const fall = pitches[step - 1] - pitches[step];
    const offset = Math.round((starts[step] - starts[start]) * phasesPerSecond) * dimensionCount;
    for (let dimension = 0; dimension < dimensionCount; dimension++) {
      coefficients[dimension] += fall * BASIS_INTEGRALS[offset + dimension];
    }
  }
  let variance = VARIANCE_FLOOR;
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    variance += coefficients[dimension] * coefficients[dimension];
  }
  const scale = QUANTIZATION_SCALE / variance ** (INDEXING.rangeNormalization / 2);
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    vector[dimension] = clampValue(Math.round(coefficients[dimension] * scale), -127, 127);
  }
}
