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
   */
  capture(view: View, options: CaptureOptions): Promise<string>;
}
