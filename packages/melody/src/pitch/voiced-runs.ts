export interface FrameRange {
  start: number;
  end: number;
}

/** Returns the maximal ranges of frames whose pitch is not 0. */
export function findVoicedRuns(pitches: number[]): FrameRange[] {
  const runs: FrameRange[] = [];
  let start = 0;
  for (let frame = 0; frame <= pitches.length; frame++) {
    if (pitches[frame] > 0) continue;
    if (frame > start) runs.push({ start, end: frame });
    start = frame + 1;
  }
  return runs;
}
