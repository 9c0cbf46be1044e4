import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  shouldCompress: boolean;
  /** Called when the previous entry has been written, so one entry is in memory at a time. */
  read: () => Promise<Buffer | string>;
}

/** The stream fails when an entry cannot be read, so that a partial archive never looks complete. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const output = new PassThrough();
  const zipFile = new ZipFile();
  zipFile.on('error', (error: Error) => output.destroy(error));
  for (const { path, shouldCompress, read } of entries) {
    zipFile.addReadStreamLazy(path, { compress: shouldCompress }, (callback) => {
      read().then(
        (content) => callback(null, Readable.from(Buffer.from(content))),
        (error: Error) => output.destroy(error),
      );
    });
  }
  zipFile.end();
  return zipFile.outputStream.pipe(output);
}
