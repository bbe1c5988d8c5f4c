import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects for the length of the current test and records every event. Rejects if refused. */
export async function connectSocket(serverUrl: string, token: unknown) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {
    socket,
    events,
    getPayloads: (eventName: string) =>
      events.filter(({ name }) => name === eventName).map(({ payload }) => payload),
  };
}
