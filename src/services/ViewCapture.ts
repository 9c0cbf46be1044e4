import type { View } from 'react-native';

export interface CaptureOptions {
  widthPx: number;
  heightPx: number;
  format: 'jpg' | 'png';
}

export interface ViewCapture {
  /**
   * Renders `view` into a temporary image and returns its URI.
   * `view` needs `collapsable={false}`, a background color, and all its images displayed.
   * It may be covered. The capture is scaled from the pixels that the view has on screen.
   */
  capture(view: View, options: CaptureOptions): Promise<string>;
}
