import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface FileDownloadOptions {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  /** Streams the response to a file, with no limit on the total time, and returns its URI. */
  downloadFile(options: FileDownloadOptions): Promise<string>;
  /** The file must outlive the call: on Android the receiving app reads it afterwards. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Deletes every downloaded file, partial ones included. */
  deleteDownloads(): Promise<void>;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const deviceSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.uri;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
