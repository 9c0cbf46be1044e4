import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../PhotoPicker';

// Full quality, because the photo processor compresses the photo afterwards.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getUris(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

function toPickResult(uris: string[]): PhotoPickResult {
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'permissionDenied' };
    return toPickResult(getUris(await launchCameraAsync(PICKER_OPTIONS)));
  },

  // The system's photo picker runs outside the app and needs no permission.
  async pickFromLibrary(selectionLimit) {
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    // Android's fallback file chooser ignores `selectionLimit`.
    return toPickResult(getUris(result).slice(0, selectionLimit));
  },

  async getPendingUris() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
};
