import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** One server for a test file: `const server = await startSuiteServer()` at its top level. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
