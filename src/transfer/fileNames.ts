import {v4 as uuid} from 'uuid';
import {extensionOf, toUtf8, UNSAFE_CHARACTERS} from '../utils';

const MAX_NAME_BYTES = 255;
const FALLBACK_NAME = 'file';

const RESERVED_CHARACTERS = /["*/:<>?\\|]/g;
/** A leading dot hides a file, and blanks can disguise one. */
const HIDING_START = /^[.\s\p{Default_Ignorable_Code_Point}]+/u;
const DOTS_AND_SPACES_AT_END = /[.\s]+$/;
const STAGING_NAME = /^[0-9a-f-]{36}\.part$/;

export function newStagingName(): string {
  return `${uuid()}.part`;
}

export function isStagingName(name: string): boolean {
  return STAGING_NAME.test(name);
}

/** Turns any text into the name of one visible file, on either platform. */
export function repairFileName(offered: string): string {
  const name = offered
    .replace(UNSAFE_CHARACTERS, '_')
    .normalize()
    .replace(RESERVED_CHARACTERS, '_')
    .replace(HIDING_START, '')
    .replace(DOTS_AND_SPACES_AT_END, '');
  const shortName = fitName(name || FALLBACK_NAME, '');
  // The next launch would sweep away a file that looks like a staging file.
  return isStagingName(shortName) ? `_${shortName}` : shortName;
}

/** The first copy keeps its name; the second is `name (2).ext`. */
export function numberFileName(name: string, copy: number): string {
  return copy === 1 ? name : fitName(name, ` (${copy})`);
}

/** Equal for names that some file system treats as the same file. */
export function comparableName(name: string): string {
  return name.normalize().toLowerCase();
}

function fitName(name: string, suffix: string): string {
  const extension = extensionOf(name);
  const stem = name.slice(0, name.length - extension.length);
  const ending = suffix + extension;
  const shortStem = takeBytes(stem, MAX_NAME_BYTES - ending.length);
  return (shortStem + ending).replace(DOTS_AND_SPACES_AT_END, '');
}

function takeBytes(text: string, maxBytes: number): string {
  let taken = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += toUtf8(character).length;
    if (byteCount > maxBytes) {
      break;
    }
    taken += character;
  }
  return taken;
}
