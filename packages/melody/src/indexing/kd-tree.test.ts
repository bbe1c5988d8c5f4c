import { expect, it } from 'vitest';
import { createSeededRandom } from '../../../../dev/seeded-random';
import { getSum } from '../statistics';
import { INDEXING } from '../tunables';
import { buildKdTree, findNeighbours } from './kd-tree';

it('finds the nearest vector that a linear scan finds, with a tenth of the comparisons', () => {
  const random = createSeededRandom(1);
  const addNoise = (vector, deviation) =>
    vector.map((value) => Math.round(value + deviation * random.nextNormal()));
  const vectors = Array.from({ length: 3000 }, () =>
    addNoise(Array(INDEXING.dimensionCount).fill(0), 20),
  );
  const tree = buildKdTree(Int8Array.from(vectors.flat()), Int32Array.from(vectors.keys()));

  for (const target of vectors.slice(0, 20).map((vector) => addNoise(vector, 3))) {
    const distances = vectors.map((vector) =>
      getSum(vector.map((value, index) => (value - target[index]) ** 2)),
    );
    const squaredDistance = Math.min(...distances);

    expect(findNeighbours(tree, Int8Array.from(target), 5, 300).at(-1)).toEqual({
      label: distances.indexOf(squaredDistance),
      squaredDistance,
    });
  }
});
