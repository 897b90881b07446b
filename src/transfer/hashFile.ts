import type {Services} from '../services';
import {KIB} from '../utils';

const PIECE_BYTES = 768 * KIB;

/** Gives a stored file's SHA-256, or rejects once `abort` fires. */
export async function hashFile(
  {files, crypto}: Pick<Services, 'files' | 'crypto'>,
  path: string,
  abort: AbortSignal,
  onProgress: (hashedBytes: number) => void,
): Promise<string> {
  const file = await files.open(path);
  const hash = crypto.createSha256();
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const piece = await file.read(
      offset,
      Math.min(PIECE_BYTES, file.size - offset),
    );
    if (abort.aborted) {
      throw new Error('Hashing was cancelled');
    }
    hash.update(piece);
    onProgress(offset + piece.length);
  }
  return hash.digest();
}
