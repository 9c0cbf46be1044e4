import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

/** Moving a complete file keeps an interrupted write from leaving a partial one at `path`. */
async function moveToDocuments(temporaryFile: File, path: string): Promise<void> {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
}

export const expoFileStore: FileStore = {
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async readUri(uri) {
    return new File(uri).bytes();
  },

  async write(path, bytes) {
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.create();
    temporaryFile.write(bytes);
    await moveToDocuments(temporaryFile, path);
  },

  async copyUri(uri, path) {
    const temporaryFile = new File(Paths.cache, randomUUID());
    await new File(uri).copy(temporaryFile);
    await moveToDocuments(temporaryFile, path);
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
