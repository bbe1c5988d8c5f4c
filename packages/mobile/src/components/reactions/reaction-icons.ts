import type { ReactionType } from '@anouta/core';
import type { SyncState } from '../../stores/reaction-queue-store';
import type { IconName } from '../icon';

export const REACTION_ICONS: Record<ReactionType, IconName> = {
  smiled: 'smile',
  sang_along: 'music',
  teared_up: 'droplet',
  calm: 'sun',
  no_response: 'minus-circle',
};

export const SYNC_STATE_ICONS: Record<SyncState, IconName> = {
  local: 'clock',
  synced: 'check',
  refused: 'alert-circle',
};
