/** Binary objects under slash-separated paths. */
export interface MediaStore {
  /** Replaces the object atomically: a reader never sees part of it. */
  put(path: string, bytes: Buffer): Promise<void>;
  /** Returns null when the object does not exist. */
  get(path: string): Promise<Buffer | null>;
  /** Deletes every object below `directory`, which has no trailing slash and may not exist. */
  deleteDirectory(directory: string): Promise<void>;
}

/** The store timed out or reported a fault of its own. The same call may succeed later. */
export class MediaStoreOutageError extends Error {
  override readonly name = 'MediaStoreOutageError';
}
