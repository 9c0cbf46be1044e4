import type { EncodedPhoto, PhotoEdits, PhotoProcessor } from '../../src/services/PhotoProcessor';

/** Returns the source URI as a 3:4 photo. */
export class FakePhotoProcessor implements PhotoProcessor {
  readonly calls: { uri: string; maxEdgePx: number; edits?: PhotoEdits }[] = [];
  readonly unreadableUris = new Set<string>();

  async encode(uri: string, maxEdgePx: number, edits?: PhotoEdits): Promise<EncodedPhoto> {
    this.calls.push({ uri, maxEdgePx, edits });
    if (this.unreadableUris.has(uri)) throw new Error(`Cannot decode the image at ${uri}`);
    return { uri, width: Math.round(maxEdgePx * 0.75), height: maxEdgePx };
  }
}
