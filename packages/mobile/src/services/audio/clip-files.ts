import { Directory, File, Paths } from 'expo-file-system';

export interface ClipFileService {
  /** The value to append to a FormData in order to upload the recording at `uri`. */
  createFormPart(uri: string): Promise<Blob>;
  deleteClip(uri: string): Promise<void>;
  /** Includes the clips of a process that was killed. No recording may be in progress. */
  deleteAllClips(): Promise<void>;
}

/** The cache subdirectories that expo-audio records to, on iOS and on Android. */
const CLIP_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

export const deviceClipFiles: ClipFileService = {
  async createFormPart(uri) {
    // React Native's FormData streams a file from this descriptor. Android requires `type`.
    return { uri, name: 'clip.m4a', type: 'audio/mp4' } as unknown as Blob;
  },

  async deleteClip(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteAllClips() {
    for (const name of CLIP_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
