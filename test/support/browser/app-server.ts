import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { copyWebExport } from './web-export';

/** Serves a private copy of the web export on a loopback port, so a later rebuild cannot alter it. */
export async function startAppServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'anouta-web-'));
  await copyWebExport(directory);
  const server = createServer(sirv(directory, { etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(directory, { recursive: true });
    },
  };
}
