import type { FileStore } from '../services/FileStore';

/**
 * Uncompressed copies of picked photos, by the id of the item that each will become. The picker's
 * own files are in the cache directory, which the system may clear at any time.
 */
export class StagedPhotos {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
  ) {}

  add(itemId: string, uri: string): Promise<void> {
    return this.fileStore.copyUri(uri, this.getPath(itemId));
  }

  findUri(itemId: string): Promise<string | null> {
    return this.fileStore.getUri(this.getPath(itemId));
  }

  listItemIds(): Promise<string[]> {
    return this.fileStore.list(this.directory);
  }

  async delete(itemIds: readonly string[]): Promise<void> {
    for (const itemId of itemIds) await this.fileStore.delete(this.getPath(itemId));
  }

  private getPath(itemId: string): string {
    return `${this.directory}/${itemId}`;
  }
}
