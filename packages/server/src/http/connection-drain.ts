import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 15_000;

/**
 * Makes `app.close()` end each connection as soon as it has no request in progress. Node's own
 * close also waits for a keep-alive connection that was busy, and for a WebSocket whose phone has
 * lost its signal, and either outlasts the shutdown timeout.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  const openSockets = new Set<Socket>();
  const busySockets = new WeakSet<Socket>();
  let isDraining = false;

  app.server.on('connection', (socket) => {
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
  });
  app.server.on('request', ({ socket }, response) => {
    busySockets.add(socket);
    response.once('close', () => {
      busySockets.delete(socket);
      if (isDraining) socket.destroySoon();
    });
  });
  app.addHook('preClose', async () => {
    isDraining = true;
    for (const socket of openSockets) if (!busySockets.has(socket)) socket.destroySoon();
    setTimeout(() => openSockets.forEach((socket) => socket.destroy()), DRAIN_TIMEOUT_MS).unref();
  });
}
