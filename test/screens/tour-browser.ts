import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launchChromium } from '../support/browser/chromium';
import { createUnknownTuneClip } from '../support/test-clips';

/** A Chromium whose microphone always hears humming, so that the level meter moves. */
export async function launchTourBrowser() {
  const directory = await mkdtemp(path.join(tmpdir(), 'anouta-tour-'));
  const microphoneFile = path.join(directory, 'hum.wav');
  await writeFile(microphoneFile, createUnknownTuneClip());
  const browser = await launchChromium(microphoneFile);
  return {
    browser,
    async stop() {
      await browser.close();
      await rm(directory, { recursive: true });
    },
  };
}
