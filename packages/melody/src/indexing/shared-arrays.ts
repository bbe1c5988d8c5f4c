interface TypedArrayConstructor<T> {
  BYTES_PER_ELEMENT: number;
  new (buffer: SharedArrayBuffer): T;
}

/** Allocates a typed array that worker threads receive without a copy. */
export function createSharedArray<T>(ArrayType: TypedArrayConstructor<T>, length: number): T {
  return new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
}

export function copyToSharedArray<T extends { set(values: ArrayLike<number>): void }>(
  ArrayType: TypedArrayConstructor<T>,
  values: ArrayLike<number>,
): T {
  const array = createSharedArray(ArrayType, values.length);
  array.set(values);
  return array;
}
