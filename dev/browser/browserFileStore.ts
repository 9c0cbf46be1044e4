import type { FileStore } from '../../src/services/FileStore';

const CACHE_NAME = 'pleat-documents';
const ROOT_PATH = '/documents/';

// One object URL per file, so that image views see a stable URI.
const objectUrls = new Map<string, string>();

async function readBlob(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  const response = await cache.match(ROOT_PATH + path);
  return response?.blob();
}

async function listAllPaths(): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests.map(({ url }) => decodeURI(new URL(url).pathname).slice(ROOT_PATH.length));
}

/** Keeps the document directory in the Cache API, which survives a reload. */
export const browserFileStore: FileStore = {
  async getUri(path) {
    if (!objectUrls.has(path)) {
      const blob = await readBlob(path);
      if (blob) objectUrls.set(path, URL.createObjectURL(blob));
    }
    return objectUrls.get(path) ?? null;
  },

  async readUri(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  async write(path, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(ROOT_PATH + path, new Response(bytes));
    objectUrls.delete(path);
  },

  async copyUri(uri, path) {
    await browserFileStore.write(path, await browserFileStore.readUri(uri));
  },

  async getUploadPart(path) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`File ${path} does not exist`);
    return blob;
  },

  async list(directory) {
    const prefix = `${directory}/`;
    return (await listAllPaths())
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length))
      .filter((name) => !name.includes('/'));
  },

  async delete(deletedPath) {
    const cache = await caches.open(CACHE_NAME);
    for (const path of await listAllPaths()) {
      if (path !== deletedPath && !path.startsWith(`${deletedPath}/`)) continue;
      await cache.delete(ROOT_PATH + path);
      objectUrls.delete(path);
    }
  },
};
