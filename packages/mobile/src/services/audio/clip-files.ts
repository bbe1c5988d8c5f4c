import { File } from 'expo-file-system';

export interface ClipFileService {
  /** The value to append to a FormData in order to upload the recording at `uri`. */
  createFormPart(uri: string): Promise<Blob>;
  deleteClip(uri: string): Promise<void>;
}

export const deviceClipFiles: ClipFileService = {
  async createFormPart(uri) {
    // React Native's FormData streams a file from this descriptor. Android requires `type`.
    return { uri, name: 'clip.m4a', type: 'audio/mp4' } as unknown as Blob;
  },

  async deleteClip(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
