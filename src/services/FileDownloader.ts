export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

/** Writes a response straight to a temporary file, so that its size is not limited by memory. */
export interface FileDownloader {
  /** Returns the file's URI. Rejects when the status is not 2xx or the request is aborted. */
  download(request: DownloadRequest): Promise<string>;
  deleteDownloads(): Promise<void>;
}
