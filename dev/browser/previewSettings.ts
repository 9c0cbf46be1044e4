/** Keys in `localStorage` that the acceptance tests, or a developer in the console, can set. */
export const PREVIEW_SETTINGS = {
  /** Replaces the dev server's address, so that one web build can use any server. */
  apiUrl: 'pleat.preview.apiUrl',
  /** Any value makes the camera report a denied permission. */
  isCameraDenied: 'pleat.preview.isCameraDenied',
  /** The font scale that layouts see. It applies at launch, and does not enlarge the text itself. */
  fontScale: 'pleat.preview.fontScale',
  /** A `StoreFault` that the fake store shows. */
  storeFault: 'pleat.preview.storeFault',
} as const;
