import type { Page } from 'playwright-core';

type PhoneCache = Record<string, object>;

/** Every persisted store, by its AsyncStorage key. */
export function readPhoneCache(page: Page): Promise<PhoneCache> {
  return page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('anouta.'));
    return Object.fromEntries(keys.sort().map((key) => [key, JSON.parse(localStorage[key])]));
  });
}

/** Takes effect at the next restart. */
export function writePhoneCache(page: Page, cache: PhoneCache) {
  return page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(cache));
}
