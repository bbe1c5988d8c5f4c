const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. As on Android, it stores UTF-8 and cannot read a row over 2 MB. */
export function createMemoryStorage(rows = new Map<string, Buffer>()) {
  return {
    rows,
    async getItem(key: string) {
      const row = rows.get(key);
      if (row && row.length > ANDROID_MAX_ROW_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return row?.toString() ?? null;
    },
    async getAllKeys() {
      return [...rows.keys()];
    },
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) rows.set(key, Buffer.from(value));
    },
    async multiRemove(keys: string[]) {
      for (const key of keys) rows.delete(key);
    },
  };
}
