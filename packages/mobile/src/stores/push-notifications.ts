import { getAppServices } from '../services/app-services';
import { logError } from '../services/errors/log-error';
import { createPushMessage } from '../services/push/push-message';
import type { PushService } from '../services/push/push-service';
import { subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { getAccount } from './account-store';
import { usePersonModeStore } from './person-mode-store';
import { useSessionStore } from './session-store';

/** Passes other members' posts to the push service, if the entry point supplied one. */
export function startPushNotifications(): void {
  const { push } = getAppServices();
  if (!push) return;

  useSessionStore.subscribe((session, previous) => {
    if (session.status !== previous.status) registerDevice(push);
  });
  usePersonModeStore.subscribe((personMode, previous) => {
    if (previous.isActive && !personMode.isActive) registerDevice(push);
  });
  subscribeToFamilyEvent('talk:posted', (post) => {
    const reader = { userId: getAccount()?.user.id, isPersonMode: isPersonMode() };
    const message = createPushMessage(post, reader);
    if (message) push.onMessage(message).catch(logError);
  });
}

function isPersonMode(): boolean {
  return usePersonModeStore.getState().isActive;
}

function registerDevice(push: PushService): void {
  if (useSessionStore.getState().status !== 'active') return;
  push.register({ canPrompt: !isPersonMode() }).catch(logError);
}
