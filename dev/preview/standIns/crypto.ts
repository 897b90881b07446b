import {createSHA256} from 'hash-wasm';
import type {Crypto} from '../../../src/services';

/** Web Crypto cannot hash in pieces. */
export async function loadCrypto(): Promise<Crypto> {
  // A hasher loads asynchronously, so all hashes take turns on this one.
  const hasher = await createSHA256();
  return {
    createSha256() {
      let state = hasher.init().save();
      return {
        update: bytes => (state = hasher.load(state).update(bytes).save()),
        digest: () => hasher.load(state).digest('hex'),
      };
    },
    randomHex(byteCount) {
      const bytes = crypto.getRandomValues(new Uint8Array(byteCount));
      return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
  };
}
