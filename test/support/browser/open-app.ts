import type { Language, SessionTokens, TextScale } from '@anouta/core';
import type { Browser } from 'playwright-core';
import { TOKEN_STORAGE_KEY } from '../../../dev/app/src/browser/token-storage-key';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
};

const ACTION_TIMEOUT_MS = 60_000;

export interface AppOptions {
  /** Starts signed in as this user. */
  user?: { tokens: SessionTokens };
  /** The device's language. The default is English. */
  language?: Language;
  textScale?: TextScale;
  /** The system's text size: 2 is 200%. */
  fontScale?: number;
  viewport?: { width: number; height: number };
  isMicrophoneAllowed?: boolean;
  isPersonMode?: boolean;
  isMotionReduced?: boolean;
}

function createStoreEntry(name: string, state: object) {
  return { name: `anouta.${name}`, value: JSON.stringify({ version: 1, state }) };
}

function createLocalStorage({ user, textScale, isPersonMode }: AppOptions) {
  const entries = [];
  if (user) entries.push({ name: TOKEN_STORAGE_KEY, value: JSON.stringify(user.tokens) });
  if (textScale) entries.push(createStoreEntry('preferences', { textScale }));
  if (isPersonMode) entries.push(createStoreEntry('person-mode', { isActive: true }));
  return entries;
}

/** Opens the app at TEST_APP_URL as a fresh install. `page.reload()` is an app restart. */
export async function openAppPage(browser: Browser, apiUrl: string, options: AppOptions = {}) {
  const { language = 'en', fontScale = 1, isMicrophoneAllowed = true } = options;
  const origin = process.env.TEST_APP_URL;
  if (!origin) throw new Error('TEST_APP_URL is not set. Run the browser global setup first.');

  const context = await browser.newContext({
    viewport: options.viewport ?? VIEWPORTS.regular,
    locale: language === 'ja' ? 'ja-JP' : 'en-US',
    timezoneId: 'Asia/Tokyo',
    hasTouch: true,
    reducedMotion: options.isMotionReduced ? 'reduce' : 'no-preference',
    permissions: isMicrophoneAllowed ? ['microphone'] : [],
    storageState: { cookies: [], origins: [{ origin, localStorage: createLocalStorage(options) }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(
    `${origin}/?${new URLSearchParams({ api: apiUrl, fontScale: String(fontScale) })}`,
  );
  return page;
}
