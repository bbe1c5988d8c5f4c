import { startAppServer } from './app-server';

/** Serves the app at TEST_APP_URL, and returns the teardown function. */
export default async function serveApp() {
  const appServer = await startAppServer();
  process.env.TEST_APP_URL = appServer.url;
  return appServer.stop;
}
