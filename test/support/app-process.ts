import axios from 'axios';
import { vi } from 'vitest';
import type { FaultyNetwork } from './faulty-network';
import { createMemoryStorage } from './memory-storage';
import type { TestUser } from './test-users';

interface AppProcessOptions {
  apiUrl: string;
  user: TestUser;
  network: FaultyNetwork;
  /** The rows of AsyncStorage that an earlier process left. */
  rows?: Map<string, Buffer>;
}

/** Loads the app's real stores and API client afresh, as a start of the app does. */
export async function startAppProcess({ apiUrl, user, network, rows }: AppProcessOptions) {
  const storage = createMemoryStorage(rows);
  const scheduledRetries = new Set<() => void>();
  let isRunning = true;

  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  vi.doMock('expo-crypto', () => import('node:crypto'));
  vi.doMock('../../packages/mobile/src/services/errors/log-error', () => ({ logError: vi.fn() }));
  // Real timers would make a run depend on the speed of the machine.
  vi.doMock('../../packages/mobile/src/services/sync/retry-timer', () => ({
    createRetryTimer: (retry: () => void) => ({
      scheduleRetry: () => scheduledRetries.add(retry),
      resetTimer: () => scheduledRetries.delete(retry),
    }),
  }));
  axios.defaults.adapter = (config) =>
    isRunning ? network.adapter(config) : new Promise(() => {});

  const app = {
    ...(await import('../../packages/mobile/src/services/app-services')),
    ...(await import('../../packages/mobile/src/services/realtime/family-socket')),
    ...(await import('../../packages/mobile/src/stores/album-store')),
    ...(await import('../../packages/mobile/src/stores/album-sync')),
    ...(await import('../../packages/mobile/src/stores/persisted-store')),
    ...(await import('../../packages/mobile/src/stores/queue-overlay')),
    ...(await import('../../packages/mobile/src/stores/reaction-actions')),
    ...(await import('../../packages/mobile/src/stores/reaction-queue-store')),
    ...(await import('../../packages/mobile/src/stores/reaction-sync')),
  };
  app.setAppServices({ apiUrl, tokenStore: { readTokens: async () => user.tokens } } as never);
  await app.waitForHydration();
  app.startReactionSync();
  app.startAlbumSync();
  app.refetchNeeded.emit();

  return {
    ...app,
    getDisplayedAlbum: () =>
      app.overlayAlbumItems(
        app.useAlbumStore.getState().items,
        app.useReactionQueueStore.getState(),
      ),
    fireRetryTimers() {
      for (const retry of [...scheduledRetries]) {
        scheduledRetries.delete(retry);
        retry();
      }
    },
    /** Returns the stored rows. Requests that have left the process can still reach the server. */
    killProcess() {
      isRunning = false;
      return new Map(storage.rows);
    },
  };
}
