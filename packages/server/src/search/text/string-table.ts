/** Strings in shared memory, which pass from a worker to the main thread without a copy. */
export interface StringTable {
  utf16: SharedArrayBuffer;
  /** The byte offset of each string, and of the end of the last. */
  offsets: Uint32Array;
}

export function createSharedIntegers(length: number): Uint32Array {
  return new Uint32Array(new SharedArrayBuffer(length * Uint32Array.BYTES_PER_ELEMENT));
}

export function createStringTable(strings: string[]): StringTable {
  const offsets = createSharedIntegers(strings.length + 1);
  strings.forEach(
    (text, index) => (offsets[index + 1] = offsets[index] + Buffer.byteLength(text, 'utf16le')),
  );
  const utf16 = new SharedArrayBuffer(offsets[strings.length]);
  const buffer = Buffer.from(utf16);
  strings.forEach((text, index) => buffer.write(text, offsets[index], 'utf16le'));
  return { utf16, offsets };
}

export function getString({ utf16, offsets }: StringTable, index: number): string {
  return Buffer.from(utf16, offsets[index], offsets[index + 1] - offsets[index]).toString(
    'utf16le',
  );
}
