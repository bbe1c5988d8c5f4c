import type { Server as HttpServer } from 'node:http';
import type { FamilyEvents } from '@anouta/core';
import { Server } from 'socket.io';
import type { SessionContext } from '../accounts/session-rules';
import { ApiError } from '../http/api-error';
import type { Logger } from '../logger';
import { attachAdapter, createAdapterPool } from './postgres-adapter';
import { authenticateSocket, disconnectStaleSockets } from './socket-access';
import { closeTransports, startSocketMonitor } from './socket-monitor';
import type { SocketServer } from './socket-server';

const MAX_HANDSHAKE_BYTES = 4096;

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
    maxHttpBufferSize: MAX_HANDSHAKE_BYTES,
    allowRequest: (_request, callback) => callback(null, !isDraining),
  });
  const monitor = startSocketMonitor(io, context.database, logError);
  const pool = createAdapterPool(context.settings.databaseUrl, logger, monitor.reportMissedEvents);
  await attachAdapter(io, pool, logError);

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
      monitor.stop();
      await io.close();
      await pool.end();
    },
  };
}
