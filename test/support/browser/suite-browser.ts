import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { createSilentClip } from '../test-clips';
import { launchChromium } from './chromium';
import { openAppPage, type AppOptions } from './open-app';

const SILENT_WAV = createSilentClip();

/**
 * One Chromium for a test file: `const { openApp } = await startSuiteBrowser(server)` at its top
 * level. After each test its pages close and the microphone returns to silence.
 */
export async function startSuiteBrowser(server: { url: string }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'anouta-microphone-'));
  const microphoneFile = path.join(directory, 'microphone.wav');
  await writeFile(microphoneFile, SILENT_WAV);
  const browser = await launchChromium(microphoneFile);

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await writeFile(microphoneFile, SILENT_WAV);
  });
  afterAll(async () => {
    await browser.close();
    await rm(directory, { recursive: true });
  });

  return {
    openApp: (options?: AppOptions) => openAppPage(browser, server.url, options),
    /** Sets what the next recording hears. Chromium reads the file each time a recording starts. */
    setMicrophoneAudio: (wavBytes: Uint8Array) => writeFile(microphoneFile, wavBytes),
  };
}
