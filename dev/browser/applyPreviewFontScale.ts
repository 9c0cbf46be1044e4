import { Dimensions } from 'react-native';

import { PREVIEW_SETTINGS } from './previewSettings';

/** react-native-web always reports a font scale of 1, which would hide the layouts for large text. */
export function applyPreviewFontScale(): void {
  const fontScale = Number(localStorage.getItem(PREVIEW_SETTINGS.fontScale) ?? 1);
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });
}
