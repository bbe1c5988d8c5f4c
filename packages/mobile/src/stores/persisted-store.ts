import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { logError } from '../services/errors/log-error';
import { createEmitter } from '../services/events/emitter';
import { createStateStorage, type StateStorage } from '../services/storage/state-storage';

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

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> &
  Pick<StateStorage<State>, 'waitForWrite'>;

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
  const storage = createStateStorage<Partial<State>>();
  const store = create<State>()(
    persist(() => initialState, {
      name: `anouta.${name}`,
      version,
      partialize,
      migrate,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(error);
      },
    }),
  );

  hydrations.push(store.persist.rehydrate());
  if (scope === 'family') familyDataCleared.subscribe(() => store.setState(initialState, true));
  return Object.assign(store, { waitForWrite: storage.waitForWrite });
}

/** Resolves once every store has been read from disk. No screen renders before that. */
export async function waitForHydration(): Promise<void> {
  await Promise.all(hydrations);
}
