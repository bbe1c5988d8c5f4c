import type { Page } from 'playwright-core';

/** Replaces the speech engine, which headless Chromium lacks. Utterances never end by themselves. */
export async function spyOnSpeech(page: Page) {
  const queue = await page.evaluateHandle(() => {
    const utterances: SpeechSynthesisUtterance[] = [];
    speechSynthesis.speak = (utterance) => utterances.push(utterance);
    speechSynthesis.cancel = () => utterances.splice(0);
    return utterances;
  });
  return {
    listUtterances: () =>
      queue.evaluate((utterances) => utterances.map(({ text, lang }) => ({ text, lang }))),
    /** Reports that the voice has reached `word`. */
    emitBoundary: (word: string) =>
      queue.evaluate(([utterance], text) => {
        const charIndex = utterance.text.indexOf(text);
        utterance.dispatchEvent(new SpeechSynthesisEvent('boundary', { utterance, charIndex }));
      }, word),
  };
}

/** Returns a function that counts the wake locks which the page holds. */
export async function spyOnWakeLocks(page: Page) {
  const locks = await page.evaluateHandle(() => {
    const heldLocks = new Set<object>();
    navigator.wakeLock.request = async () => {
      const lock = { release: async () => void heldLocks.delete(lock) };
      heldLocks.add(lock);
      return lock as WakeLockSentinel;
    };
    return heldLocks;
  });
  return () => locks.evaluate((heldLocks) => heldLocks.size);
}
