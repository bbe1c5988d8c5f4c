import type { PitchLine } from '@anouta/core';
import type { Size } from '../../hooks/use-layout-size';

const PADDING = 4;
/** A narrower tune is not stretched to the full height, which would magnify its vibrato. */
const MIN_RANGE_CENTS = 700;
/** The share of frames at each extreme that do not set the scale, such as octave errors. */
const OUTLIER_RATIO = 0.02;
/** Frames on each side of the median filter. Its window spans one cycle of vibrato. */
const SMOOTHING_RADIUS = 5;

/** Returns SVG path data that fills `size`, with a gap wherever the voice pauses. */
export function createPitchPath(rawPitchLine: PitchLine, { width, height }: Size): string {
  const pitchLine = smoothPitchLine(rawPitchLine);
  const sortedPitches = sortVoicedPitches(pitchLine);
  const outlierCount = Math.floor(sortedPitches.length * OUTLIER_RATIO);
  const minPitch = sortedPitches[outlierCount];
  const maxPitch = sortedPitches[sortedPitches.length - 1 - outlierCount];
  const centerPitch = (minPitch + maxPitch) / 2;
  const frames = pitchLine.slice(
    pitchLine.findIndex(isVoiced),
    pitchLine.findLastIndex(isVoiced) + 1,
  );
  const xScale = (width - 2 * PADDING) / Math.max(frames.length - 1, 1);
  const yScale = (height - 2 * PADDING) / Math.max(maxPitch - minPitch, MIN_RANGE_CENTS);

  return frames
    .map((pitch, index) => {
      if (!isVoiced(pitch)) return '';
      const clampedPitch = Math.min(maxPitch, Math.max(minPitch, pitch));
      const x = PADDING + index * xScale;
      const y = height / 2 - (clampedPitch - centerPitch) * yScale;
      const command = index > 0 && isVoiced(frames[index - 1]) ? 'L' : 'M';
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

/** Removes vibrato and bridges the short gaps between notes, which leaves the shape of the tune. */
function smoothPitchLine(pitchLine: PitchLine): PitchLine {
  return pitchLine.map((_, index) => {
    const frames = pitchLine.slice(
      Math.max(0, index - SMOOTHING_RADIUS),
      index + SMOOTHING_RADIUS + 1,
    );
    const pitches = sortVoicedPitches(frames);
    return pitches.length < SMOOTHING_RADIUS ? 0 : pitches[Math.floor(pitches.length / 2)];
  });
}

function sortVoicedPitches(frames: PitchLine): number[] {
  return frames.filter(isVoiced).sort((left, right) => left - right);
}

function isVoiced(pitch: number): boolean {
  return pitch > 0;
}
