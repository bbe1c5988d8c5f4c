import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createSilentClip,
  createUnknownTuneClip,
  UNKNOWN_TUNE_ABC,
} from '../../../../test/support/test-clips';
import { loadDirectoryCatalog } from './identify-catalog';

function createDirectory(files) {
  const directory = mkdtempSync(join(tmpdir(), 'anouta-melodies-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files))
    writeFileSync(join(directory, fileName), content);
  return directory;
}

describe('loadDirectoryCatalog', () => {
  it('reads sung takes beside scores, and ignores other files', async () => {
    const directory = createDirectory({
      'score.abc': UNKNOWN_TUNE_ABC,
      'take.WAV': createUnknownTuneClip(),
      'notes.txt': '',
    });

    expect((await loadDirectoryCatalog([directory])).melodies).toEqual([
      { id: 'score', notes: expect.any(Array) },
      { id: 'take', pitchLine: expect.any(Array) },
    ]);
  });

  it('names a take without a tune and goes on', async () => {
    const printError = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => printError.mockRestore());

    await loadDirectoryCatalog([
      createDirectory({ 'score.abc': UNKNOWN_TUNE_ABC, 'silent.wav': createSilentClip() }),
    ]);

    expect(printError).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('silent.wav'));
  });

  it('refuses a directory without melodies', async () => {
    await expect(loadDirectoryCatalog([createDirectory({})])).rejects.toThrow(
      'No readable score or take',
    );
  });
});
