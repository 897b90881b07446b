import {createHash, randomBytes} from 'react-native-quick-crypto';
import type {Crypto} from '../services';

export const crypto: Crypto = {
  createSha256() {
    const hash = createHash('sha256');
    return {
      update: bytes => hash.update(bytes),
      digest: () => hash.digest('hex'),
    };
  },
  randomHex: byteCount => randomBytes(byteCount).toString('hex'),
};
