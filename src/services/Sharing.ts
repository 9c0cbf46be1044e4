export interface SharedFile {
  /** A local URI from the file store or the view capture. */
  uri: string;
  mimeType: string;
  title: string;
}

/** The system share sheet. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
}
