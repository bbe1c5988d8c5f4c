import type { Page } from 'playwright-core';

/** Restarts the app in airplane mode. Its own files still load, as an installed app's do. */
export async function restartOffline(page: Page) {
  await page.route(`${process.env.TEST_APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled page as public, and would block its requests to the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await page.reload();
}
