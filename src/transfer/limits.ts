import {MIB} from '../utils';

export const MAX_FILE_BYTES = 500 * MIB;
export const MAX_TEXT_LENGTH = 100_000;

/** How far the sender may run ahead of what the recipient has written. */
export const WRITE_WINDOW_BYTES = 8 * MIB;

/** The system overstates free space, and needs a little for itself. */
export const FREE_SPACE_MARGIN_BYTES = 16 * MIB;

export function findSizeProblem(
  sizeBytes: number,
): 'emptyFile' | 'tooLarge' | null {
  if (sizeBytes < 1) {
    return 'emptyFile';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'tooLarge' : null;
}
