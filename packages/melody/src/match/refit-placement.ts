import { getMeanPitch, getSpanSeconds } from '../indexing/contour';
import { clampValue, getSum } from '../statistics';
import { ALIGNMENT } from '../tunables';
import type { AlignedSpan, Alignment, Placement } from './placement';
import type { Query } from './query';

interface PitchPair {
  written: number;
  sung: number;
  weight: number;
}

/** Limits on the pull of one wrong note, or of one rest that the singer left out. */
const MAX_RESIDUAL_SEMITONES = 3;
const MAX_KEY_ERROR_SEMITONES = 1.5;
const MAX_WRITTEN_TO_SUNG_RATIO = 2;
/** Walking back from the hum's end, these weight the key and the tempo towards its start. */
const KEY_GAIN = 0.3;
const TEMPO_DECAY = 0.93;
const TEMPO_PRIOR_SECONDS = 0.01;

function getPitchPair(
  query: Query,
  { index, intervalScale, keyOffset }: Placement,
  span: AlignedSpan,
): PitchPair {
  const weight = query.weightSums[span.endSegment] - query.weightSums[span.startSegment];
  let sung = 0;
  for (let segment = span.startSegment; segment < span.endSegment; segment++) {
    sung += (query.weights[segment] / weight) * query.pitches[segment];
  }
  const written = getMeanPitch(index, span.startNote, span.endNote);
  const octaveCount = Math.round((sung - intervalScale * written - keyOffset) / 12);
  return { written, sung: sung - 12 * octaveCount, weight };
}

function fitPitch(pairs: PitchPair[]): Pick<Placement, 'intervalScale' | 'keyOffset'> {
  const sumWeighted = (getValue: (pair: PitchPair) => number): number =>
    getSum(pairs.map((pair) => pair.weight * getValue(pair)));
  const totalWeight = sumWeighted(() => 1);
  const meanWritten = sumWeighted(({ written }) => written) / totalWeight;
  const meanSung = sumWeighted(({ sung }) => sung) / totalWeight;
  const variance = sumWeighted(({ written }) => (written - meanWritten) ** 2);
  const covariance = sumWeighted(({ written, sung }) => {
    const residual = sung - meanSung - (written - meanWritten);
    return (
      (written - meanWritten) *
      clampValue(residual, -MAX_RESIDUAL_SEMITONES, MAX_RESIDUAL_SEMITONES)
    );
  });
  const intervalScale = clampValue(
    1 + covariance / (variance + ALIGNMENT.intervalScalePrior),
    ALIGNMENT.minIntervalScale,
    ALIGNMENT.maxIntervalScale,
  );

  let keyOffset = meanSung - intervalScale * meanWritten;
  for (const { written, sung, weight } of pairs.toReversed()) {
    const error = sung - intervalScale * written - keyOffset;
    keyOffset +=
      KEY_GAIN * weight * clampValue(error, -MAX_KEY_ERROR_SEMITONES, MAX_KEY_ERROR_SEMITONES);
  }
  return { intervalScale, keyOffset };
}

function fitTimeScale(query: Query, { placement, spans }: Alignment): number {
  let sungSum = TEMPO_PRIOR_SECONDS * placement.timeScale;
  let writtenSum = TEMPO_PRIOR_SECONDS;
  // The last span is cut short by the end of the recording.
  for (const span of spans.slice(0, -1).reverse()) {
    const continuity = 1 - query.pauseStrengths[span.endSegment - 1];
    const sung = getSpanSeconds(query, span.startSegment, span.endSegment);
    const written = getSpanSeconds(placement.index, span.startNote, span.endNote);
    const maxWritten = (MAX_WRITTEN_TO_SUNG_RATIO * sung) / placement.timeScale;
    sungSum = TEMPO_DECAY * sungSum + continuity * sung;
    writtenSum = TEMPO_DECAY * writtenSum + continuity * Math.min(written, maxWritten);
  }
  return sungSum / writtenSum;
}

/** Estimates the singer's starting key, tempo and interval scale from a whole alignment. */
export function refitPlacement(query: Query, alignment: Alignment): Placement {
  const { placement, spans } = alignment;
  if (spans.length === 0) return placement;
  const { intervalScale, keyOffset } = fitPitch(
    spans.map((span) => getPitchPair(query, placement, span)),
  );
  return {
    index: placement.index,
    melody: placement.melody,
    anchorNote: spans[0].startNote,
    anchorSeconds: query.starts[spans[0].startSegment],
    timeScale: fitTimeScale(query, alignment),
    intervalScale,
    keyOffset,
  };
}
