import { beforeEach, expect, test, vi } from 'vitest';
import { setAppServices } from '../services/app-services';
import { exportAlbum, useExportStore } from './export-store';
import { familyDataCleared } from './persisted-store';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('../services/auth/session-tokens');
vi.mock('../services/errors/log-error');
vi.mock('./preferences-store', () => ({ getLanguage: () => 'ja' }));
vi.mock('./session-store', () => ({ refreshAccount: vi.fn() }));

const sharing = {
  downloadFile: vi.fn(),
  shareFile: vi.fn(),
  deleteDownloads: vi.fn(async () => undefined),
};
setAppServices({ apiUrl: 'https://api.example.com', sharing } as never);

beforeEach(() => {
  vi.resetAllMocks();
});

test('a shared archive stays until sign-out', async () => {
  await exportAlbum();
  expect(sharing.deleteDownloads).not.toHaveBeenCalled();
  familyDataCleared.emit();
  expect(sharing.deleteDownloads).toHaveBeenCalled();
});

test('a download that finishes after sign-out is not shared', async () => {
  sharing.downloadFile.mockImplementation(async () => familyDataCleared.emit());
  await exportAlbum();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('a failed download is reported and its partial file deleted', async () => {
  sharing.downloadFile.mockRejectedValue(new Error('No space left on device'));
  await exportAlbum();
  expect(useExportStore.getState().status).toBe('failed');
  expect(sharing.deleteDownloads).toHaveBeenCalled();
});
