import { replaceEqualDeep } from '@tanstack/react-query';
import type { PersistStorage, StorageValue } from 'zustand/middleware';
import { logError } from '../errors/log-error';
import { readChunkedText, writeChunkedText } from './chunked-storage';

export interface StateStorage<State> extends PersistStorage<State> {
  /** Resolves once the latest state is on disk, and rejects if that write failed. */
  waitForWrite(): Promise<void>;
}

/** Stores one store's state as JSON. It skips a state that is unchanged or already superseded. */
export function createStateStorage<State>(): StateStorage<State> {
  let storedValue: StorageValue<State> | null = null;
  let latestValue: StorageValue<State> | null = null;
  let latestWrite = Promise.resolve();
  let writeQueue = Promise.resolve();

  async function writeLatestValue(key: string): Promise<void> {
    const value = latestValue;
    const isUnchanged = replaceEqualDeep(storedValue, value) === storedValue;
    if (!isUnchanged) await writeChunkedText(key, JSON.stringify(value));
    storedValue = value;
  }

  function enqueueWrite(key: string, value: StorageValue<State> | null): Promise<void> {
    latestValue = value;
    latestWrite = writeQueue.then(() => writeLatestValue(key));
    writeQueue = latestWrite.catch(logError);
    return writeQueue;
  }

  return {
    async getItem(key) {
      const json = await readChunkedText(key);
      storedValue = json === '' ? null : (JSON.parse(json) as StorageValue<State>);
      return storedValue;
    },
    setItem: enqueueWrite,
    removeItem: (key) => enqueueWrite(key, null),
    waitForWrite: () => latestWrite,
  };
}
