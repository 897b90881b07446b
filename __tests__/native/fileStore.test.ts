import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {createFileStore} from '../../src/native/fileStore';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  DownloadDirectoryPath: '/Download',
  appendFile: jest.fn(),
  read: jest.fn(),
  exists: async () => false,
  getFSInfo: async () => ({freeSpace: 1, freeSpaceEx: 2}),
  readdir: () => Promise.reject(new Error('Folder does not exist')),
  stat: async () => ({size: 3}),
  unlink: () => Promise.reject(new Error('File does not exist')),
}));

function storeOn(system) {
  Platform.OS = system;
  return createFileStore();
}

async function readWhenNativeGives(base64, length) {
  fs.read.mockResolvedValue(base64);
  return (await storeOn('ios').open('/a')).read(0, length);
}

test('receives and stages in the public Download folder on Android', () => {
  expect(storeOn('android')).toMatchObject({
    receivedFolder: '/Download/Sidepass',
    stagingFolder: '/Download/Sidepass',
  });
});

test('receives in Documents and stages out of sight on iOS', () => {
  expect(storeOn('ios')).toMatchObject({
    receivedFolder: '/Documents',
    stagingFolder: '/Caches/staging',
  });
});

test.each([
  ['ios', 1],
  ['android', 2],
])(
  "reads the free space of the received folder's volume on %s",
  async (system, bytes) => {
    expect(await storeOn(system).freeBytes()).toBe(bytes);
  },
);

test('appends as base64, which the library passes on untouched', async () => {
  await storeOn('ios').put('/a', Uint8Array.of(1, 2, 3));
  expect(fs.appendFile).toHaveBeenCalledWith('/a', 'AQID', 'base64');
});

test('reads a piece', async () => {
  expect(await readWhenNativeGives('AQID', 3)).toEqual(Uint8Array.of(1, 2, 3));
});

test.each(['AQI=', ''])('rejects the short read %j', async base64 => {
  await expect(readWhenNativeGives(base64, 3)).rejects.toThrow(/of 3 bytes/);
});

test('reads nothing for a length of 0, which iOS takes for "all"', async () => {
  expect(await readWhenNativeGives('AQID', 0)).toHaveLength(0);
});

test('deleting a missing file is no error', async () => {
  await expect(storeOn('ios').delete('/a')).resolves.toBeUndefined();
});

test('lists a missing folder as empty', async () => {
  expect(await storeOn('android').list('/Download/Sidepass')).toEqual([]);
});
