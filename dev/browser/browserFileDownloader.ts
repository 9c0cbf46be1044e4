import type { FileDownloader } from '../../src/services/FileDownloader';

const objectUrls: string[] = [];

/** Holds the download in memory, which is enough for a preview. */
export const browserFileDownloader: FileDownloader = {
  async download({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const blob = await response.blob();
    onProgress(blob.size);
    const objectUrl = URL.createObjectURL(blob);
    objectUrls.push(objectUrl);
    return objectUrl;
  },
  async deleteDownloads() {
    objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  },
};
