/** An upright image in the cache directory, without EXIF data. */
export interface EncodedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoEdits {
  /** Clockwise. Applied before `crop`. */
  rotationDegrees?: 0 | 90 | 180 | 270;
  /** Fractions of the rotated photo. */
  crop?: { x: number; y: number; width: number; height: number };
}

export interface PhotoProcessor {
  /**
   * Encodes the image at `uri` with a long edge of at most `maxEdgePx`; it is never enlarged.
   * An image with transparency becomes a PNG, and any other a JPEG at quality 0.8.
   * Rejects when the image cannot be decoded.
   */
  encode(uri: string, maxEdgePx: number, edits?: PhotoEdits): Promise<EncodedPhoto>;
}
