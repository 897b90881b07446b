import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {FileStore} from '../services';
import {folderOf, toFileUri} from '../utils';

function chooseFolders() {
  if (Platform.OS === 'android') {
    // No file browser can see an Android app's own documents folder.
    const receivedFolder = `${fs.DownloadDirectoryPath}/Sidepass`;
    return {receivedFolder, stagingFolder: receivedFolder};
  }
  // The Files app shows all of Documents, so unfinished files stay out of it.
  return {
    receivedFolder: fs.DocumentDirectoryPath,
    stagingFolder: `${fs.CachesDirectoryPath}/staging`,
  };
}

async function readExactly(path: string, offset: number, length: number) {
  // To iOS, a length of 0 means the rest of the file.
  if (length === 0) {
    return new Uint8Array(0);
  }
  const bytes = toByteArray(await fs.read(path, length, offset, 'base64'));
  if (bytes.length !== length) {
    throw new Error(`Read ${bytes.length} of ${length} bytes`);
  }
  return bytes;
}

export function createFileStore(): FileStore {
  return {
    ...chooseFolders(),
    outgoingFolder: `${fs.CachesDirectoryPath}/outgoing`,

    async create(path) {
      await fs.mkdir(folderOf(path));
      await fs.writeFile(path, '', 'base64');
    },

    put: (path, bytes) => fs.appendFile(path, fromByteArray(bytes), 'base64'),

    async open(path) {
      const {size} = await fs.stat(path);
      return {
        size,
        read: (offset, length) => readExactly(path, offset, length),
      };
    },

    readText: path => fs.readFile(path, 'utf8'),

    exists: fs.exists,

    async delete(path) {
      if (await fs.exists(path)) {
        await fs.unlink(path);
      }
    },

    async move(from, to) {
      await fs.mkdir(folderOf(to));
      await fs.moveFile(from, to);
    },

    list: async folder => ((await fs.exists(folder)) ? fs.readdir(folder) : []),

    async freeBytes() {
      const {freeSpace, freeSpaceEx} = await fs.getFSInfo();
      return Platform.OS === 'android' ? freeSpaceEx : freeSpace;
    },

    uriOf: toFileUri,
  };
}
