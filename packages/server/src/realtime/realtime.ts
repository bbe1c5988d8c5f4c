import type { Server as HttpServer } from 'node:http';
import type { FamilyEvents } from '@anouta/core';
import { Server } from 'socket.io';
import type { SessionContext } from '../accounts/session-rules';
import { ApiError } from '../http/api-error';
import type { Logger } from '../logger';
import { attachAdapter, createAdapterPool } from './postgres-adapter';
import { authenticateSocket, disconnectStaleSockets } from './socket-access';
import type { SocketServer } from './socket-server';

const MAX_HANDSHAKE_BYTES = 4096;
/** The check covers a disconnect order that was lost with a server or a database connection. */
const ACCESS_CHECK_INTERVAL_MS = 5000;

export interface Realtime {
  /** Reaches the family's sockets on every server. Call it after the transaction has committed. */
  emitToFamily<Event extends keyof FamilyEvents>(
    familyId: string,
    event: Event,
    ...payload: Parameters<FamilyEvents[Event]>
  ): void;
  disconnectUser(userId: string): void;
  disconnectSession(sessionId: string): void;
  /** Closes this server's sockets, so that clients reconnect to another. Emitting still works. */
  drain(): void;
  stop(): Promise<void>;
}

export async function startRealtime(
  httpServer: HttpServer,
  context: SessionContext,
  logger: Logger,
): Promise<Realtime> {
  const logError = (err: unknown): void => logger.warn({ err }, 'socket operation failed');
  let isDraining = false;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    // HTTP long-polling would need sticky sessions.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_HANDSHAKE_BYTES,
    allowRequest: (_request, callback) => callback(null, !isDraining),
  });
  // NOTIFY has no replay. After an outage, clients reconnect and therefore refetch what they missed.
  const pool = createAdapterPool(context.settings.databaseUrl, logger, () => closeTransports(io));
  await attachAdapter(io, pool, logError);
  const accessCheckTimer = setInterval(() => {
    disconnectStaleSockets(context.database, [...io.sockets.sockets.values()]).catch(logError);
  }, ACCESS_CHECK_INTERVAL_MS);

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        if (!(error instanceof ApiError)) logError(error);
        next(new Error(error instanceof ApiError ? error.code : 'service_unavailable'));
      },
    );
  });
  io.on('connection', (socket) => {
    const { familyId, userId, sessionId } = socket.data;
    void socket.join([`family:${familyId}`, `user:${userId}`, `session:${sessionId}`]);
    // A removal between the handshake and the join found no socket to disconnect.
    disconnectStaleSockets(context.database, [socket]).catch(logError);
  });

  return {
    emitToFamily: (familyId, event, ...payload) =>
      io.to(`family:${familyId}`).emit(event, ...payload),
    disconnectUser: (userId) => io.in(`user:${userId}`).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
    drain() {
      isDraining = true;
      closeTransports(io);
    },
    async stop() {
      clearInterval(accessCheckTimer);
      // Queues behind the events that are still unpublished, which `pool.end()` would drop.
      await pool.query('select 1').catch(logError);
      await io.close();
      await pool.end();
    },
  };
}

/** Unlike `socket.disconnect()`, a closed transport makes the client reconnect by itself. */
function closeTransports(io: SocketServer): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}
