import {existsSync, mkdirSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import type {FileStore} from '../../src/services';
import {toFileUri} from '../../src/utils';

async function readExactly(path: string, offset: number, length: number) {
  const file = await fs.open(path);
  const {buffer, bytesRead} = await file
    .read(new Uint8Array(length), 0, length, offset)
    .finally(() => file.close());
  if (bytesRead !== length) {
    throw new Error(`Read ${bytesRead} of ${length} bytes`);
  }
  return buffer;
}

/** Like the phone's library, it opens and closes the file for every piece. */
export function createDiskFileStore(folder: string): FileStore {
  mkdirSync(folder, {recursive: true});
  return {
    receivedFolder: folder,
    stagingFolder: folder,
    outgoingFolder: `${folder}/outgoing`,
    create: path => fs.writeFile(path, ''),
    put: (path, bytes) => fs.appendFile(path, bytes),
    open: async path => ({
      size: (await fs.stat(path)).size,
      read: (offset, length) => readExactly(path, offset, length),
    }),
    readText: path => fs.readFile(path, 'utf8'),
    exists: async path => existsSync(path),
    delete: path => fs.rm(path, {force: true}),
    move: (from, to) => fs.rename(from, to),
    list: path => fs.readdir(path),
    async freeBytes() {
      const {bavail, bsize} = await fs.statfs(folder);
      return bavail * bsize;
    },
    uriOf: toFileUri,
  };
}
