export type PhotoPickResult =
  /** `uris` holds at least one temporary file, which may be HEIC or rotated by EXIF data. */
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** A `selectionLimit` above 1 enables multiple selection. */
  pickFromLibrary(selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app; otherwise none. */
  getPendingUris(): Promise<string[]>;
}
