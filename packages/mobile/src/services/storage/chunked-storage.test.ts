import AsyncStorage from '@react-native-async-storage/async-storage';
import { expect, test, vi } from 'vitest';
import { readChunkedText, writeChunkedText } from './chunked-storage';

vi.mock('@react-native-async-storage/async-storage', async () => {
  const { createMemoryStorage } = await import('../../../../../test/support/memory-storage');
  return { default: createMemoryStorage() };
});

test.each([
  ['exceeds the row limit', '歌'.repeat(1_200_000)],
  ['ends exactly on a chunk boundary', 'a'.repeat(1_000_000)],
  ['has an emoji across a chunk boundary', `a${'🎵'.repeat(300_000)}`],
])('a value that %s is read back whole', async (_description, text) => {
  await writeChunkedText('album', text);
  expect((await readChunkedText('album')) === text).toBe(true);
});

test('a shorter value leaves no chunk of the previous one behind', async () => {
  await writeChunkedText('album', '歌'.repeat(1_200_000));
  await writeChunkedText('album', '{}');
  expect(await AsyncStorage.getAllKeys()).toEqual(['album']);
});
