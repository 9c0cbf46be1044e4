import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

export const expoFileStore: FileStore = {
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async readUri(uri) {
    return new File(uri).bytes();
  },

  async write(path, bytes) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });

    // Moving a complete file keeps an interrupted write from leaving a partial one at `path`.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.create();
    temporaryFile.write(bytes);
    await temporaryFile.move(file, { overwrite: true });
  },

  async getUploadPart(path) {
    return new File(Paths.document, path);
  },

  async list(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },

  async delete(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (!exists) return;
    const entry = isDirectory
      ? new Directory(Paths.document, path)
      : new File(Paths.document, path);
    entry.delete();
  },
};
