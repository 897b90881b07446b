import dayjs from 'dayjs';
import {v4 as uuid} from 'uuid';
import type {FileStore, PickedFile} from '../services';
import {
  detectMediaType,
  extensionOf,
  MEDIA_HEADER_BYTES,
  toUtf8,
} from '../utils';
import {repairFileName} from './fileNames';
import {discardFile} from './leftovers';
import {MAX_TEXT_LENGTH} from './limits';
import {mimeTypeSchema} from './messages';
import type {FileDetails} from './record';

/** A file that the user chose to send. */
export interface OutgoingFile extends FileDetails {
  path: string;
}

/** iOS names a picked photo by a UUID, and Android often by a number. */
const MEANINGLESS_STEM = /^([0-9a-f-]{36}|\d*)$/i;
const TEXT_FILE_NAME = /^text-\d{8}-\d{6}( \(\d+\))?\.txt$/;
const MAX_TEXT_BYTES = MAX_TEXT_LENGTH * 4;

/** Keeps the extension, which iOS needs in order to draw a thumbnail. */
export function newOutgoingPath(files: FileStore, name: string | null): string {
  return `${files.outgoingFolder}/${uuid()}${extensionOf(name ?? '')}`;
}

export async function describeFile(
  files: FileStore,
  {path, name, mimeType}: PickedFile,
): Promise<OutgoingFile> {
  const {size} = await files.open(path);
  return {
    path,
    fileName: repairFileName(name ?? ''),
    mimeType: mimeTypeSchema.parse(mimeType),
    sizeBytes: size,
  };
}

/** Trusts the bytes over the picker, and replaces a name that says nothing. */
export async function describeMedia(
  files: FileStore,
  picked: PickedFile,
): Promise<OutgoingFile> {
  const file = await files.open(picked.path);
  const header = await file.read(0, Math.min(MEDIA_HEADER_BYTES, file.size));
  const pickedName = picked.name ?? '';
  const pickedExtension = extensionOf(pickedName);
  const {extension, mimeType} = detectMediaType(header) ?? {
    extension: pickedExtension,
    mimeType: picked.mimeType,
  };

  const stem = pickedName.slice(0, pickedName.length - pickedExtension.length);
  const kind = mimeType?.startsWith('video/') ? 'video' : 'photo';
  const name =
    (MEANINGLESS_STEM.test(stem) ? datedStem(kind) : stem) + extension;
  return describeFile(files, {path: picked.path, name, mimeType});
}

export async function writeTextFile(
  files: FileStore,
  text: string,
): Promise<PickedFile> {
  const name = `${datedStem('text')}.txt`;
  const path = newOutgoingPath(files, name);
  try {
    await files.create(path);
    await files.put(path, toUtf8(text));
  } catch (error) {
    await discardFile(files, path);
    throw error;
  }
  return {path, name, mimeType: 'text/plain'};
}

/** True for what `writeTextFile` makes, which is known to be short UTF-8. */
export function isTextMessage({fileName, sizeBytes}: FileDetails): boolean {
  return TEXT_FILE_NAME.test(fileName) && sizeBytes <= MAX_TEXT_BYTES;
}

function datedStem(kind: string): string {
  return `${kind}-${dayjs().format('YYYYMMDD-HHmmss')}`;
}
