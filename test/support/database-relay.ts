import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards a loopback port to the PostgreSQL of `databaseUrl`, and can interrupt the traffic. */
export async function startDatabaseRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'forwarding' | 'disconnected' | 'stalled' = 'forwarding';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
  }

  function disconnect() {
    mode = 'disconnected';
    for (const socket of sockets) socket.destroy();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'disconnected') client.destroy();
    if (mode !== 'forwarding') return;
    const upstream = trackSocket(
      connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true }),
    );
    client
      .on('close', () => upstream.destroy())
      .pipe(upstream)
      .pipe(client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const relayUrl = new URL(databaseUrl);
  relayUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  return {
    databaseUrl: relayUrl.href,
    /** Closes every connection, and refuses new ones. */
    disconnect,
    /** Forwards nothing. The open connections stay silent for good, as after a failover. */
    stall() {
      mode = 'stalled';
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore() {
      mode = 'forwarding';
    },
    stop() {
      disconnect();
      listener.close();
    },
  };
}
