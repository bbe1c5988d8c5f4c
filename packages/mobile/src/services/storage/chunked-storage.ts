import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`, which is how a reader finds the end. */
function splitIntoChunks(text: string): string[] {
  if (text.length < CHUNK_LENGTH) return [text];
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const length = HIGH_SURROGATE.test(text[CHUNK_LENGTH - 1]) ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, length), ...splitIntoChunks(text.slice(length))];
}

/** Resolves to an empty string when nothing is stored under `key`. */
export async function readChunkedText(key: string): Promise<string> {
  let text = '';
  for (let index = 0; ; index++) {
    const chunk = (await AsyncStorage.getItem(getChunkKey(key, index))) ?? '';
    text += chunk;
    if (chunk.length < CHUNK_LENGTH) return text;
  }
}

/** Writes to the same `key` must not overlap. */
export async function writeChunkedText(key: string, text: string): Promise<void> {
  const rows = new Map(
    splitIntoChunks(text).map((chunk, index) => [getChunkKey(key, index), chunk]),
  );
  await AsyncStorage.multiSet([...rows]);

  const storedKeys = await AsyncStorage.getAllKeys();
  const staleKeys = storedKeys.filter((name) => name.startsWith(`${key}#`) && !rows.has(name));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
