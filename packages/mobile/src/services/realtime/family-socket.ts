import type { FamilyEvents, SocketAuth } from '@anouta/core';
import { io, type Socket } from 'socket.io-client';
import { getAppServices } from '../app-services';
import { getAccessToken } from '../auth/session-tokens';
import { logError } from '../errors/log-error';
import { createEmitter } from '../events/emitter';
import { createRetryTimer } from '../sync/retry-timer';

/** Fires whenever events may have been missed: at start, on resume and on each reconnect. */
export const refetchNeeded = createEmitter();

/** Fires when the server refuses the handshake or disconnects the socket. */
export const familySocketRejected = createEmitter();

const eventReceived = createEmitter<{ name: string; payload: unknown }>();
const retryTimer = createRetryTimer(() => socket?.connect());
let socket: Socket<FamilyEvents> | null = null;

/** The subscription outlives reconnects and sign-ins. Returns the function that unsubscribes. */
export function subscribeToFamilyEvent<Name extends keyof FamilyEvents>(
  name: Name,
  listener: (payload: Parameters<FamilyEvents[Name]>[0]) => void,
): () => void {
  return eventReceived.subscribe((event) => {
    if (event.name === name) listener(event.payload as Parameters<FamilyEvents[Name]>[0]);
  });
}

/** Replaces any open socket, which can be dead without knowing it after a suspension. */
export function openFamilySocket(): void {
  closeFamilySocket();
  socket = io(getAppServices().apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: provideAuth,
  });
  socket.onAny((name, payload) => eventReceived.emit({ name, payload }));
  socket.on('connect', () => {
    retryTimer.resetTimer();
    refetchNeeded.emit();
  });
  // HTTP still works on a network that blocks WebSockets.
  socket.once('connect_error', () => refetchNeeded.emit());
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
}

export function closeFamilySocket(): void {
  socket?.off().offAny().disconnect();
  socket = null;
  retryTimer.resetTimer();
}

/** socket.io calls this before each handshake. */
function provideAuth(sendAuth: (auth: SocketAuth) => void): void {
  getAccessToken().then(
    (token) => sendAuth({ token }),
    (error: unknown) => {
      logError(error);
      socket?.disconnect();
      retryTimer.scheduleRetry();
    },
  );
}

/** socket.io reconnects by itself after a network failure, but not after a rejection. */
function handleConnectionLoss(): void {
  if (socket?.active) return;
  retryTimer.scheduleRetry();
  familySocketRejected.emit();
}
