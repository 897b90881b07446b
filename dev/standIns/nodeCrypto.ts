import {createHash, randomBytes} from 'node:crypto';
import type {Crypto} from '../../src/services';

export const nodeCrypto: Crypto = {
  createSha256() {
    const hash = createHash('sha256');
    return {
      update: bytes => hash.update(bytes),
      digest: () => hash.digest('hex'),
    };
  },
  randomHex: byteCount => randomBytes(byteCount).toString('hex'),
};
