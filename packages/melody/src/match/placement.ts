import type { MelodyIndex } from '../indexing/melody-index';

/** A hypothesis of where and how a hum lies in one melody. */
export interface Placement {
  index: MelodyIndex;
  melody: number;
  /** A note of the index, and the time in the hum at which it is sung. */
  anchorNote: number;
  anchorSeconds: number;
  /** Sung duration over written duration. */
  timeScale: number;
  /** Sung pitch is `intervalScale` × written pitch + `keyOffset`. */
  intervalScale: number;
  keyOffset: number;
}

/** Segments [startSegment, endSegment) of the hum are notes [startNote, endNote) of the index. */
export interface AlignedSpan {
  startSegment: number;
  endSegment: number;
  startNote: number;
  endNote: number;
}

export interface Alignment {
  placement: Placement;
  /** Infinity if no path exists. */
  cost: number;
  spans: AlignedSpan[];
}
