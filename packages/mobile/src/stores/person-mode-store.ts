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

export function startPersonMode(): void {
  registerTap();
  stopTrack();
  usePersonModeStore.setState({ isActive: true });
}

export function endPersonMode(): void {
  stopTrack();
  usePersonModeStore.setState({ isActive: false });
  // The playlist is not synchronised outside the mode, so it would miss a song hidden later.
  clearPlaylist();
}
