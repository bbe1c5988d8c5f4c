import { INDEXING } from '../tunables';
import { buildKdTree, type KdTree } from './kd-tree';
import { findWindowStarts, type Outline, type WindowType } from './outline';
import { writeShapeVector } from './shape-vector';
import { copyToSharedArray } from './shared-arrays';

const { dimensionCount } = INDEXING;
const FNV_PRIME = 0x01000193;

function hashVector(vector: Int8Array): number {
  let hash = 0;
  for (const value of vector) hash = Math.imul(hash ^ (value & 0xff), FNV_PRIME);
  return hash;
}

/** Indexes the shape of every window of `type`, labelled by its first step. */
export function buildWindowTree(outline: Outline, type: WindowType): KdTree {
  const vector = new Int8Array(dimensionCount);
  const vectors = new Int8Array(outline.pitches.length * dimensionCount);
  const labels = new Int32Array(outline.pitches.length);
  let rowCount = 0;
  for (let melody = 0; melody + 1 < outline.stepOffsets.length; melody++) {
    // A phrase that a melody repeats is indexed once, or it would crowd out other neighbours.
    const seenHashes = new Set<number>();
    for (const start of findWindowStarts(outline, melody, type)) {
      if (start + type.stepCount > outline.stepOffsets[melody + 1]) break;
      writeShapeVector(outline, start, start + type.stepCount, vector);
      const hash = hashVector(vector);
      if (seenHashes.has(hash)) continue;
      seenHashes.add(hash);
      vectors.set(vector, rowCount * dimensionCount);
      labels[rowCount++] = start;
    }
  }
  return buildKdTree(
    copyToSharedArray(Int8Array, vectors.subarray(0, rowCount * dimensionCount)),
    copyToSharedArray(Int32Array, labels.subarray(0, rowCount)),
  );
}
