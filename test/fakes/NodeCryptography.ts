import { createHash, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../src/services/Cryptography';

export class NodeCryptography implements Cryptography {
  createUuid(): string {
    return randomUUID();
  }

  async computeSha256(bytes: Uint8Array) {
    return createHash('sha256').update(bytes).digest('hex');
  }
}
