import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { logError } from '../services/errors/log-error';
import { createEmitter } from '../services/events/emitter';

interface PersistedStoreOptions<State> {
  name: string;
  /** The format version. Raise it, and supply `migrate`, when the stored shape changes. */
  version: number;
  /** `family` data is reset by `familyDataCleared`. `device` data is kept. */
  scope: 'device' | 'family';
  initialState: State;
  /** Selects the fields to store. The default is all of them. */
  partialize?: (state: State) => Partial<State>;
  /** Without it, data of another version is discarded. */
  migrate?: (storedState: unknown, storedVersion: number) => Partial<State>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the latest state is on disk, and rejects if that write failed. */
  waitForWrite(): Promise<void>;
};

/** Fires on sign-out, and when the user or the family changes. */
export const familyDataCleared = createEmitter();

const hydrations: (Promise<void> | void)[] = [];

/** Creates a Zustand store that is mirrored to AsyncStorage. Call it at module level. */
export function createPersistedStore<State extends object>({
  name,
  version,
  scope,
  initialState,
  partialize = (state): State => state,
  migrate = (): State => initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  let latestWrite = Promise.resolve();
  const storage: StateStorage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem(key, value) {
      latestWrite = AsyncStorage.setItem(key, value);
      return latestWrite.catch(logError);
    },
  };

  const store = create<State>()(
    persist(() => initialState, {
      name: `anouta.${name}`,
      version,
      partialize,
      migrate,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(error);
      },
    }),
  );

  hydrations.push(store.persist.rehydrate());
  if (scope === 'family') familyDataCleared.subscribe(() => store.setState(initialState, true));
  return Object.assign(store, { waitForWrite: () => latestWrite });
}

/** Resolves once every store has been read from disk. No screen renders before that. */
export async function waitForHydration(): Promise<void> {
  await Promise.all(hydrations);
}
