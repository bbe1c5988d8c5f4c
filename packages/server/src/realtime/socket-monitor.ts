import type { Database } from '../database/connection';
import { disconnectStaleSockets } from './socket-access';
import type { SocketServer } from './socket-server';

/** Longer than the adapter's reconnection delay, which is at most 3 s. */
const CHECK_INTERVAL_MS = 5000;

export interface SocketMonitor {
  reportMissedEvents(): void;
  stop(): void;
}

/**
 * NOTIFY has no replay, so events and disconnect orders are lost while PostgreSQL is unreachable.
 * The monitor checks every socket's session at intervals. After an outage, once two checks have
 * succeeded and the adapter is listening again, it makes clients reconnect and therefore refetch.
 */
export function startSocketMonitor(
  io: SocketServer,
  database: Database,
  logError: (error: unknown) => void,
): SocketMonitor {
  let checksUntilReconnect = Infinity;
  const checkSockets = async (): Promise<void> => {
    await disconnectStaleSockets(database, [...io.sockets.sockets.values()]);
    checksUntilReconnect -= 1;
    if (checksUntilReconnect === 0) closeTransports(io);
  };
  const timer = setInterval(() => checkSockets().catch(logError), CHECK_INTERVAL_MS);
  return {
    reportMissedEvents() {
      checksUntilReconnect = 2;
    },
    stop: () => clearInterval(timer),
  };
}

/** Unlike `socket.disconnect()`, a closed transport makes the client reconnect by itself. */
export function closeTransports(io: SocketServer): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}
