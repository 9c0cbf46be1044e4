import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Buffer;
  shouldCompress: boolean;
}

/**
 * Takes the next entry only when the previous one is being written, so that memory use does not
 * depend on the entry count. Fails when `entries` throws: a partial archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const output = new PassThrough();
  const zipFile = new ZipFile();
  const abort = (error: Error): void => void output.destroy(error);
  zipFile.on('error', abort);
  addEntries(zipFile, entries).catch(abort);
  return zipFile.outputStream.pipe(output);
}

async function addEntries(zipFile: ZipFile, entries: AsyncIterable<ZipEntry>): Promise<void> {
  for await (const { path, content, shouldCompress } of entries) {
    await new Promise<void>((resolve) => {
      zipFile.addReadStreamLazy(path, { compress: shouldCompress }, (provideStream) => {
        provideStream(null, Readable.from(content));
        resolve();
      });
    });
  }
  zipFile.end();
}
