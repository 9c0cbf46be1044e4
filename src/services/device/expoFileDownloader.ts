import { Directory, File, Paths } from 'expo-file-system';

import type { FileDownloader } from '../FileDownloader';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const expoFileDownloader: FileDownloader = {
  async download({ url, headers, fileName, signal, onProgress }) {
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
  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
