import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './media-store.js';

/** Makes a rename within `directory` survive a power failure. */
async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class DiskMediaStore implements MediaStore {
  constructor(private readonly rootDirectory: string) {}

  async put(path: string, bytes: Buffer): Promise<void> {
    const filePath = join(this.rootDirectory, path);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await flushDirectory(dirname(filePath));
  }

  async get(path: string): Promise<Buffer | null> {
    try {
      return await readFile(join(this.rootDirectory, path));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
      throw error;
    }
  }

  async deleteDirectory(directory: string): Promise<void> {
    await rm(join(this.rootDirectory, directory), { recursive: true, force: true });
  }
}
