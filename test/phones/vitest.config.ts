import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because compiling two Hermes bundles takes minutes on a small machine.
export default defineConfig({
  test: { include: ['test/phones/*.test.ts'], reporters: ['verbose'], fileParallelism: false },
});
