import { expect, it } from 'vitest';
import { listBuffers } from '../../../../bench/recognition/list-buffers';
import { composeMelodies } from '../../../../test/support/test-tunes';
import { buildMelodyIndex } from './melody-index';

it('keeps every array of a cloned index in shared memory', () => {
  const buffers = listBuffers(structuredClone(buildMelodyIndex(composeMelodies(3))));

  expect(new Set(buffers.map((buffer) => buffer.constructor.name))).toEqual(
    new Set(['SharedArrayBuffer']),
  );
});
