import { readBody, type ApiClient } from '../api/client';
import type { MediaSize } from '../domain/entities';
import type { DisplayedPhoto } from '../domain/itemPhoto';
import type { PhotoEdits } from '../services/PhotoProcessor';
import type { Services } from '../services/Services';
import { StagedPhotos } from './StagedPhotos';

const PHOTO_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 400;

/** `imported` holds the bytes that this device added. The others hold renditions for display. */
type MediaVariant = MediaSize | 'imported';
const MEDIA_VARIANTS: MediaVariant[] = ['imported', 'thumbnail', 'canvas', 'full'];

type MediaServices = Pick<Services, 'fileStore' | 'photoProcessor' | 'cryptography'>;

/** One account's images on this device, addressed by media key. */
export class MediaLibrary {
  readonly stagedPhotos: StagedPhotos;
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(
    private readonly services: MediaServices,
    private readonly api: ApiClient,
    private readonly directory: string,
  ) {
    this.stagedPhotos = new StagedPhotos(services.fileStore, `${directory}/staged`);
  }

  /** Compresses the image at `uri` and stores it. It is uploaded once a mutation names its key. */
  async importPhoto(uri: string, edits?: PhotoEdits): Promise<DisplayedPhoto> {
    const { fileStore, photoProcessor, cryptography } = this.services;
    const photo = await photoProcessor.encode(uri, PHOTO_EDGE_PX, edits);
    const thumbnail = await photoProcessor.encode(photo.uri, THUMBNAIL_EDGE_PX);
    const bytes = await fileStore.readUri(photo.uri);
    const photoKey = await cryptography.computeSha256(bytes);

    await fileStore.write(this.getPath(photoKey, 'imported'), bytes);
    await fileStore.write(
      this.getPath(photoKey, 'thumbnail'),
      await fileStore.readUri(thumbnail.uri),
    );
    return { photoKey, aspectRatio: photo.width / photo.height };
  }

  /** Returns a local URI, and downloads the file first when this device lacks it. */
  async getUri(mediaKey: string, size: MediaSize): Promise<string> {
    const localUri = await this.findLocalUri(mediaKey, size);
    if (localUri) return localUri;

    const path = this.getPath(mediaKey, size);
    const download =
      this.activeDownloads.get(path) ??
      this.download(mediaKey, size).finally(() => this.activeDownloads.delete(path));
    this.activeDownloads.set(path, download);
    await download;

    const uri = await this.services.fileStore.getUri(path);
    if (!uri) throw new Error(`path (${path}) does not exist after its download`);
    return uri;
  }

  /** Does nothing for a key that another device or the server created. */
  async upload(mediaKey: string): Promise<void> {
    const { fileStore } = this.services;
    const path = this.getPath(mediaKey, 'imported');
    if (!(await fileStore.getUri(path))) return;

    const form = new FormData();
    form.append('file', await fileStore.getUploadPart(path));
    // The generated type describes the binary part as a string, so the serializer supplies the form.
    await this.api.POST('/media', { body: { file: path }, bodySerializer: () => form });
  }

  async listKeys(): Promise<string[]> {
    const fileNames = await Promise.all(
      MEDIA_VARIANTS.map((variant) => this.services.fileStore.list(`${this.directory}/${variant}`)),
    );
    return [...new Set(fileNames.flat())];
  }

  async delete(mediaKey: string): Promise<void> {
    await Promise.all(
      MEDIA_VARIANTS.map((variant) =>
        this.services.fileStore.delete(this.getPath(mediaKey, variant)),
      ),
    );
  }

  /** The imported photo serves every size except the thumbnail, which grids load in numbers. */
  private async findLocalUri(mediaKey: string, size: MediaSize): Promise<string | null> {
    const { fileStore } = this.services;
    const uri = await fileStore.getUri(this.getPath(mediaKey, size));
    if (uri || size === 'thumbnail') return uri;
    return fileStore.getUri(this.getPath(mediaKey, 'imported'));
  }

  private async download(key: string, size: MediaSize): Promise<void> {
    const body = await readBody(
      this.api.GET('/media/{key}', {
        params: { path: { key }, query: { size } },
        parseAs: 'arrayBuffer',
      }),
    );
    await this.services.fileStore.write(this.getPath(key, size), new Uint8Array(body));
  }

  private getPath(mediaKey: string, variant: MediaVariant): string {
    return `${this.directory}/${variant}/${mediaKey}`;
  }
}
