import { TIME_ZONE_HEADER } from '@anouta/core';
import axios from 'axios';
import { create } from 'zustand';
import { getAppServices } from '../services/app-services';
import { getAccessToken } from '../services/auth/session-tokens';
import { getFailureReason, type FailureReason } from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { getTimeZone } from '../services/locale/time-zone';
import { familyDataCleared } from './persisted-store';
import { getLanguage } from './preferences-store';
import { refreshAccount } from './session-store';

type AlbumExport =
  | { status: 'idle' }
  | { status: 'downloading'; byteCount: number }
  | { status: 'failed'; reason: FailureReason };

export const useExportStore = create<AlbumExport>(() => ({ status: 'idle' }));

let controller = new AbortController();

familyDataCleared.subscribe(() => {
  abortAlbumExport();
  deleteArchive();
});

/** Downloads the family's archive and opens the share sheet. A failure is put in the store. */
export async function exportAlbum(): Promise<void> {
  if (isDownloading()) return;
  controller = new AbortController();
  const { signal } = controller;
  setExport({ status: 'downloading', byteCount: 0 });
  try {
    const uri = await downloadArchive(signal);
    if (signal.aborted) return;
    setExport({ status: 'idle' });
    await getAppServices().sharing.shareFile(uri, 'application/zip');
  } catch (error) {
    if (signal.aborted) return;
    logError(error);
    setExport({ status: 'failed', reason: getFailureReason(error) });
    deleteArchive();
  }
}

export function abortAlbumExport(): void {
  if (!isDownloading()) return;
  controller.abort();
  setExport({ status: 'idle' });
  deleteArchive();
}

async function downloadArchive(signal: AbortSignal): Promise<string> {
  // The download bypasses the API client, so this request renews an expired access token first.
  await refreshAccount();
  const { apiUrl, sharing } = getAppServices();
  return sharing.downloadFile({
    url: axios.getUri({
      baseURL: apiUrl,
      url: '/families/current/export',
      params: { language: getLanguage() },
    }),
    headers: {
      Authorization: `Bearer ${await getAccessToken()}`,
      [TIME_ZONE_HEADER]: getTimeZone(),
    },
    fileName: 'anouta-album.zip',
    signal,
    onProgress(byteCount) {
      if (!signal.aborted) setExport({ status: 'downloading', byteCount });
    },
  });
}

function deleteArchive(): void {
  getAppServices().sharing.deleteDownloads().catch(logError);
}

function isDownloading(): boolean {
  return useExportStore.getState().status === 'downloading';
}

function setExport(albumExport: AlbumExport): void {
  useExportStore.setState(albumExport, true);
}
