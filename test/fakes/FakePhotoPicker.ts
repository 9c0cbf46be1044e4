import type { PhotoPicker, PhotoPickResult } from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickResult = { status: 'picked', uris: ['file:///picked/photo.jpg'] };
  pendingUris: string[] = [];

  async takePhoto(): Promise<PhotoPickResult> {
    return this.result;
  }

  async pickFromLibrary(selectionLimit: number): Promise<PhotoPickResult> {
    if (this.result.status !== 'picked') return this.result;
    return { status: 'picked', uris: this.result.uris.slice(0, selectionLimit) };
  }

  async getPendingUris(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }
}
