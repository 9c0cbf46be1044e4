import type { MediaStore } from '../src/modules/media/stores/media-store.js';

export const DISK_FULL_ERROR = Object.assign(new Error('disk is full'), { code: 'ENOSPC' });

export class InMemoryMediaStore implements MediaStore {
  readonly objects = new Map<string, Buffer>();
  /** While set, every write rejects with it. */
  writeError: Error | null = null;

  put(path: string, bytes: Buffer): Promise<void> {
    if (this.writeError) return Promise.reject(this.writeError);
    this.objects.set(path, bytes);
    return Promise.resolve();
  }

  get(path: string): Promise<Buffer | null> {
    return Promise.resolve(this.objects.get(path) ?? null);
  }

  deleteDirectory(directory: string): Promise<void> {
    for (const path of this.objects.keys()) {
      if (path.startsWith(`${directory}/`)) this.objects.delete(path);
    }
    return Promise.resolve();
  }
}
