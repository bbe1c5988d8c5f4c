import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import { familyAccessLost } from '../services/api/api-client';
import { queryClient } from '../services/api/query-client';
import { invalidateSongQueries } from '../services/api/song-queries';
import { getAppServices } from '../services/app-services';
import { configureAudioSession } from '../services/audio/audio-session';
import { sessionEnded } from '../services/auth/session-tokens';
import { logError } from '../services/errors/log-error';
import {
  familySocketRejected,
  refetchNeeded,
  subscribeToFamilyEvent,
} from '../services/realtime/family-socket';
import { startAlbumSync } from './album-sync';
import { startCardSync } from './card-sync';
import {
  checkConnection,
  startConnectivityMonitor,
  useConnectivityStore,
} from './connectivity-store';
import { renewFamilyConnection, startFamilyConnection } from './family-connection';
import { familyDataCleared, waitForHydration } from './persisted-store';
import { startPersonMessagesSync } from './person-messages-store';
import { usePersonModeStore } from './person-mode-store';
import { isPlaybackActive, stopTrack, usePlayerStore } from './player-store';
import { refreshDeviceLanguage } from './preferences-store';
import { startPurchaseSync } from './purchase-sync';
import { startPushNotifications } from './push-notifications';
import { reactionRefused, startReactionSync } from './reaction-sync';
import { refreshAccount, restoreSession, useSessionStore } from './session-store';
import { startTalkSync } from './talk-sync';

/** Connects the stores to device events for the life of the process, and restores the session. */
export async function startApp(): Promise<void> {
  await waitForHydration();
  configureAudioSession('playback').catch(logError);
  deleteTemporaryFiles();
  startConnectivityMonitor();

  AppState.addEventListener('change', handleAppStateChange);
  // Android keeps the app running in the background, where a playlist that arrives would start.
  usePlayerStore.subscribe((player) => {
    if (isPlaybackActive(player) && AppState.currentState === 'background') stopTrack();
  });
  useConnectivityStore.subscribe(({ isOnline }) => {
    onlineManager.setOnline(isOnline);
    if (isOnline) renewFamilyConnection();
  });
  familyAccessLost.subscribe(refreshActiveAccount);
  sessionEnded.subscribe(() => {
    // Person mode outlives the session, and its playback controls stay on screen.
    if (!usePersonModeStore.getState().isActive) stopTrack();
  });
  familyDataCleared.subscribe(() => {
    stopTrack();
    queryClient.removeQueries();
  });

  // Fetching the account renews an expired token, and detects an ended session or a removal.
  familySocketRejected.subscribe(refreshActiveAccount);
  refetchNeeded.subscribe(refreshActiveAccount);
  refetchNeeded.subscribe(refreshSongs);
  subscribeToFamilyEvent('family:changed', refreshActiveAccount);
  subscribeToFamilyEvent('song:changed', refreshSongs);
  // No event announces that a plan has expired, so a refusal can be the first sign of it.
  reactionRefused.subscribe(refreshActiveAccount);

  startReactionSync();
  startAlbumSync();
  startTalkSync();
  startCardSync();
  startPersonMessagesSync();
  startPurchaseSync();
  startPushNotifications();
  startFamilyConnection();

  await restoreSession();
}

/** Deletes the recordings and the exported archive that a previous process left behind. */
function deleteTemporaryFiles(): void {
  const { clipFiles, sharing } = getAppServices();
  clipFiles.deleteAllClips().catch(logError);
  sharing.deleteDownloads().catch(logError);
}

function handleAppStateChange(state: AppStateStatus): void {
  focusManager.setFocused(state === 'active');
  // expo-audio would otherwise resume the sound on return, perhaps hours later.
  if (state === 'background') stopTrack();
  if (state === 'active') {
    refreshDeviceLanguage();
    checkConnection().catch(logError);
    renewFamilyConnection();
  }
}

function refreshActiveAccount(): void {
  if (useSessionStore.getState().status === 'active') refreshAccount().catch(logError);
}

function refreshSongs(): void {
  invalidateSongQueries().catch(logError);
}
