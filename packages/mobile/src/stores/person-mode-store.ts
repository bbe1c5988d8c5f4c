import { requestMicrophonePermission } from '../services/audio/microphone';
import { logError } from '../services/errors/log-error';
import { registerTap } from '../services/input/tap-guard';
import { createPersistedStore } from './persisted-store';
import { stopTrack } from './player-store';
import { clearPlaylist } from './playlist-store';

/** Device scope, so that neither a restart nor an ended session leaves person mode. */
export const usePersonModeStore = createPersistedStore({
  name: 'person-mode',
  version: 1,
  scope: 'device',
  initialState: { isActive: false },
});

/**
 * Asks for the microphone while a family member still holds the phone, because person mode never
 * shows a system prompt. The mode starts whatever the answer.
 */
export function startPersonMode(): void {
  registerTap();
  stopTrack();
  requestMicrophonePermission()
    .finally(() => usePersonModeStore.setState({ isActive: true }))
    .catch(logError);
}

export function endPersonMode(): void {
  stopTrack();
  usePersonModeStore.setState({ isActive: false });
  // The playlist is not synchronised outside the mode, so it would miss a song hidden later.
  clearPlaylist();
}
