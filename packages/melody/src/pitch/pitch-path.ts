import { getMedian, getQuantile } from '../statistics';
import { PITCH_TRACKING } from '../tunables';
import type { PitchCandidate } from './pitch-candidates';

interface PathState {
  /** 0 when unvoiced. */
  pitch: number;
  cost: number;
  previous?: PathState;
}

function getTransitionCost(fromPitch: number, toPitch: number): number {
  if (fromPitch === 0 || toPitch === 0) {
    return fromPitch === toPitch ? 0 : PITCH_TRACKING.voicingChangeCost;
  }
  const jumpCost = Math.abs(toPitch - fromPitch) * PITCH_TRACKING.jumpCostPerSemitone;
  return Math.min(jumpCost, PITCH_TRACKING.maxJumpCost);
}

function extendBestPath(states: PathState[], pitch: number, frameCost: number): PathState {
  const extended: PathState = { pitch, cost: Infinity, previous: states[0] };
  for (const state of states) {
    const cost = state.cost + getTransitionCost(state.pitch, pitch) + frameCost;
    if (cost < extended.cost) {
      extended.cost = cost;
      extended.previous = state;
    }
  }
  return extended;
}

/**
 * Chooses one candidate or none (0) in each frame by Viterbi search. Salience counts relative to
 * the clip's own loud frames, so the result does not depend on gain.
 */
export function findPitchPath(frames: PitchCandidate[][]): number[] {
  const strongest = frames.flatMap((candidates) => candidates.slice(0, 1));
  const loudSalience = getQuantile(
    strongest.map(({ salience }) => salience),
    PITCH_TRACKING.loudQuantile,
  );
  const centrePitch = getMedian(
    strongest.filter(({ salience }) => salience > loudSalience / 2).map(({ pitch }) => pitch),
  );
  const voicingThreshold = loudSalience * PITCH_TRACKING.voicingSalience;

  let states: PathState[] = [{ pitch: 0, cost: 0 }];
  for (const candidates of frames) {
    const nextStates = [extendBestPath(states, 0, 0)];
    for (const { pitch, salience } of candidates) {
      const excess = Math.abs(pitch - centrePitch) - PITCH_TRACKING.voiceRangeSemitones;
      const rangeCost = Math.max(0, excess) * PITCH_TRACKING.outOfRangeCostPerSemitone;
      nextStates.push(
        extendBestPath(states, pitch, rangeCost - Math.log(salience / voicingThreshold)),
      );
    }
    states = nextStates;
  }

  const pitches: number[] = [];
  for (let state = extendBestPath(states, 0, 0).previous; state?.previous; state = state.previous) {
    pitches.push(state.pitch);
  }
  return pitches.reverse();
}
