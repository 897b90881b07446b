import type {Crypto} from '../services';
import {toUtf8} from '../utils';

const FINGERPRINT = /^a=fingerprint:\S+ (\S+)/gm;

/** Four digits that are the same on the two ends of one link. */
export function computeCheckNumber(
  descriptions: readonly string[],
  crypto: Crypto,
): string {
  const matches = descriptions.join('\n').matchAll(FINGERPRINT);
  const fingerprints = Array.from(matches, match => match[1]?.toUpperCase());
  const hash = crypto.createSha256();
  hash.update(toUtf8(fingerprints.sort().join('\n')));
  const firstWord = parseInt(hash.digest().slice(0, 8), 16);
  return String(firstWord % 10_000).padStart(4, '0');
}
