import type { FileStore } from '../../src/services/FileStore';

/** Reads `data:` URIs as their content, and any other unknown URI as its own text. */
export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  documentUri = 'file:///documents/';
  isFull = false;

  async getUri(path: string) {
    return this.files.has(path) ? this.documentUri + path : null;
  }

  async readUri(uri: string) {
    const base64 = /^data:.*;base64,(.*)$/.exec(uri)?.[1];
    if (base64) return new Uint8Array(Buffer.from(base64, 'base64'));
    return this.files.get(uri.replace(this.documentUri, '')) ?? new Uint8Array(Buffer.from(uri));
  }

  async write(path: string, bytes: Uint8Array<ArrayBuffer>) {
    if (this.isFull) throw new Error('ENOSPC: no space left on device');
    this.files.set(path, bytes);
  }

  async copyUri(uri: string, path: string) {
    await this.write(path, await this.readUri(uri));
  }

  async getUploadPart(path: string) {
    return new Blob([await this.readUri(path)]);
  }

  async list(directory: string) {
    return this.listPaths(directory).map((path) => path.slice(directory.length + 1));
  }

  async delete(path: string) {
    [path, ...this.listPaths(path)].forEach((filePath) => this.files.delete(filePath));
  }

  private listPaths(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
