import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
