import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../ViewCapture';

const JPEG_QUALITY = 0.9;
const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const viewShotCapture: ViewCapture = {
  async capture(view, { widthPx, heightPx, format }) {
    // Only this mode captures a view behind a modal screen on iOS. It cannot scale the view.
    const location = await captureRef(view, { format: 'png', useRenderInContext: true });
    // iOS returns a path and Android a URI.
    const context = ImageManipulator.manipulate(
      location.startsWith('file://') ? location : `file://${location}`,
    );
    try {
      const image = await context.resize({ width: widthPx, height: heightPx }).renderAsync();
      const { uri } = await image.saveAsync({
        format: SAVE_FORMATS[format],
        compress: JPEG_QUALITY,
      });
      image.release();
      return uri;
    } finally {
      context.release();
      releaseCapture(location);
    }
  },
};
