/** Files in the app's document directory. Paths are relative, because iOS moves that directory. */
export interface FileStore {
  /** Returns a URI that an image view can load, or null when `path` does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Reads a URI returned by the photo picker, the photo processor or the view capture. */
  readUri(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates parent directories. A failed write leaves no file at `path`. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Like `write`, for a file that `readUri` can read, without loading it into memory. */
  copyUri(uri: string, path: string): Promise<void>;
  /** Returns `path` as a part that `FormData.append` accepts on this platform. */
  getUploadPart(path: string): Promise<Blob>;
  /** Returns the file names in `directory`, or an empty array when it does not exist. */
  list(directory: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
}
