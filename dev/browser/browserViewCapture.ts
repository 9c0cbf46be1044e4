import { toJpeg, toPng } from 'html-to-image';

import type { ViewCapture } from '../../src/services/ViewCapture';

/** The browser itself renders the copy, so `contentFit` and transforms apply as on screen. */
export const browserViewCapture: ViewCapture = {
  capture(view, { widthPx, heightPx, format }) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be a mounted DOM element');

    const render = format === 'png' ? toPng : toJpeg;
    return render(view, {
      canvasWidth: widthPx,
      canvasHeight: heightPx,
      pixelRatio: 1,
      skipFonts: !view.textContent,
      // Like the native capture, ignore where the view lies in its parent.
      style: { position: 'relative', inset: '0', margin: '0', transform: 'none' },
    });
  },
};
