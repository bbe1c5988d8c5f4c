import type { SharingService } from '@anouta/mobile';
import axios from 'axios';

/** By object URL. */
const fileNames = new Map<string, string>();

/** Shows text in a prompt, and saves a file as a browser download. */
export const sharing: SharingService = {
  async shareText(message) {
    window.prompt('A phone opens its share sheet with this text:', message);
  },

  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const uri = URL.createObjectURL(data);
    fileNames.set(uri, fileName);
    return uri;
  },

  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNames.get(uri) ?? '';
    link.click();
  },

  async deleteDownloads() {
    for (const uri of fileNames.keys()) URL.revokeObjectURL(uri);
    fileNames.clear();
  },
};
