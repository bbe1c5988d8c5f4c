import { createPersistedStore } from './persisted-store';
import { stopPlayback } from './player-store';

/** Device scope, so that neither a restart nor an ended session leaves person mode. */
export const usePersonModeStore = createPersistedStore({
  name: 'person-mode',
  version: 1,
  scope: 'device',
  initialState: { isActive: false },
});

export function startPersonMode(): void {
  stopPlayback();
  usePersonModeStore.setState({ isActive: true });
}

export function endPersonMode(): void {
  stopPlayback();
  usePersonModeStore.setState({ isActive: false });
}
