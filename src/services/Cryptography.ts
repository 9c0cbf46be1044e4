export interface Cryptography {
  createUuid(): string;
  /** Returns the SHA-256 of `bytes` as lowercase hex. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
