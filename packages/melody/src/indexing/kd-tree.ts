import FlatQueue from 'flatqueue';
import { INDEXING } from '../tunables';
import { createSharedArray } from './shared-arrays';

/** A k-d tree in flat arrays. Node `n` has children `2n` and `2n + 1`; the root is node 1. */
export interface KdTree {
  /** One vector for each row, grouped by leaf. */
  vectors: Int8Array;
  labels: Int32Array;
  splitDimensions: Uint8Array;
  splitValues: Float32Array;
  /** First row of each leaf, then the row count. */
  leafOffsets: Int32Array;
}

export interface Neighbour {
  label: number;
  squaredDistance: number;
}

const { dimensionCount } = INDEXING;
const SPLIT_SAMPLE_SIZE = 32;

/** Splits at the mean of the dimension that varies most in a sample of the rows. */
function chooseSplit(
  vectors: Int8Array,
  start: number,
  end: number,
): { dimension: number; value: number } {
  const stride = Math.ceil((end - start) / SPLIT_SAMPLE_SIZE);
  const split = { dimension: 0, value: 0 };
  let maxVariance = -1;
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    let count = 0;
    let sum = 0;
    let squareSum = 0;
    for (let row = start; row < end; row += stride) {
      const value = vectors[row * dimensionCount + dimension];
      count++;
      sum += value;
      squareSum += value * value;
    }
    const variance = squareSum - (sum * sum) / count;
    if (variance > maxVariance) {
      maxVariance = variance;
      split.dimension = dimension;
      split.value = sum / count;
    }
  }
  return split;
}

function swapRows({ vectors, labels }: KdTree, first: number, second: number): void {
  const label = labels[first];
  labels[first] = labels[second];
  labels[second] = label;
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    const value = vectors[first * dimensionCount + dimension];
    vectors[first * dimensionCount + dimension] = vectors[second * dimensionCount + dimension];
    vectors[second * dimensionCount + dimension] = value;
  }
}

function buildNode(tree: KdTree, node: number, start: number, end: number): void {
  const leafCount = tree.splitValues.length;
  if (node >= leafCount) {
    tree.leafOffsets[node - leafCount + 1] = end;
    return;
  }
  const { dimension, value } = chooseSplit(tree.vectors, start, end);
  tree.splitDimensions[node] = dimension;
  tree.splitValues[node] = value;
  let low = start;
  let high = end - 1;
  while (low <= high) {
    if (tree.vectors[low * dimensionCount + dimension] < value) low++;
    else if (tree.vectors[high * dimensionCount + dimension] >= value) high--;
    else swapRows(tree, low++, high--);
  }
  buildNode(tree, 2 * node, start, low);
  buildNode(tree, 2 * node + 1, low, end);
}

/** Takes ownership of `vectors` and `labels`, and reorders them. */
export function buildKdTree(vectors: Int8Array, labels: Int32Array): KdTree {
  const leafCount = 2 ** Math.max(0, Math.round(Math.log2(labels.length / INDEXING.leafSize)));
  const tree = {
    vectors,
    labels,
    splitDimensions: createSharedArray(Uint8Array, leafCount),
    splitValues: createSharedArray(Float32Array, leafCount),
    leafOffsets: createSharedArray(Int32Array, leafCount + 1),
  };
  buildNode(tree, 1, 0, labels.length);
  return tree;
}

function getSquaredDistance(vectors: Int8Array, row: number, target: Int8Array): number {
  let sum = 0;
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    const difference = vectors[row * dimensionCount + dimension] - target[dimension];
    sum += difference * difference;
  }
  return sum;
}

/** Best-bin-first search. Returns about the nearest `count` rows, the farthest of them first. */
export function findNeighbours(
  tree: KdTree,
  target: Int8Array,
  count: number,
  maxComparisons: number,
): Neighbour[] {
  const { vectors, labels, splitDimensions, splitValues, leafOffsets } = tree;
  const leafCount = splitValues.length;
  const pendingNodes = new FlatQueue<number>();
  const nearestRows = new FlatQueue<number>();
  let maxDistance = Infinity;
  pendingNodes.push(1, 0);

  for (let comparisonCount = 0; comparisonCount < maxComparisons && pendingNodes.length > 0;) {
    const nodeDistance = pendingNodes.peekValue()!;
    let node = pendingNodes.pop()!;
    while (node < leafCount) {
      const offset = target[splitDimensions[node]] - splitValues[node];
      node = 2 * node + (offset < 0 ? 0 : 1);
      const siblingDistance = nodeDistance + offset * offset;
      if (siblingDistance < maxDistance) pendingNodes.push(node ^ 1, siblingDistance);
    }
    const end = leafOffsets[node - leafCount + 1];
    for (let row = leafOffsets[node - leafCount]; row < end; row++, comparisonCount++) {
      const distance = getSquaredDistance(vectors, row, target);
      if (distance >= maxDistance) continue;
      nearestRows.push(row, -distance);
      if (nearestRows.length > count) nearestRows.pop();
      if (nearestRows.length === count) maxDistance = -nearestRows.peekValue()!;
    }
  }

  const neighbours: Neighbour[] = [];
  while (nearestRows.length > 0) {
    neighbours.push({
      squaredDistance: -nearestRows.peekValue()!,
      label: labels[nearestRows.pop()!],
    });
  }
  return neighbours;
}
