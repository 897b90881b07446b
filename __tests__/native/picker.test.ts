import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {MemoryFileStore} from '../../dev/standIns/MemoryFileStore';
import {createPicker} from '../../src/native/picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp/',
}));
jest.mock('@react-native-documents/picker', () =>
  require('../support/documentPickerMock'),
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const COPY_FOLDER = '/caches/5B1E3C0A-7D2F-4A6B-8C9D-0E1F2A3B4C5D';
const document = {
  uri: 'content://documents/7',
  name: '報價單.pdf',
  size: 5,
  type: 'application/pdf',
};
let files;
let picker;

beforeEach(() => {
  Platform.OS = 'ios';
  files = new MemoryFileStore();
  picker = createPicker(files);
  pick.mockResolvedValue([document]);
  keepLocalCopy.mockImplementation(async () => {
    await files.create(COPY_FOLDER);
    await files.create(`${COPY_FOLDER}/picked`);
    return [{status: 'success', localUri: `file://${COPY_FOLDER}/picked`}];
  });
});

describe('picking a file', () => {
  test('leaves one copy, in the outgoing folder', async () => {
    const {file} = await picker.pickFile();
    expect(file).toEqual({
      path: expect.stringMatching(/^\/outgoing\/.{36}\.pdf$/),
      name: '報價單.pdf',
      mimeType: 'application/pdf',
    });
    expect(files.paths).toEqual([file.path]);
  });

  test("imports, so that the user's original is never moved", async () => {
    await picker.pickFile();
    expect(pick).toHaveBeenCalledWith(
      expect.objectContaining({mode: 'import'}),
    );
  });

  test('takes an unknown size for unknown, not for empty', async () => {
    pick.mockResolvedValue([{...document, name: null, size: null, type: null}]);
    expect(await picker.pickFile()).toMatchObject({
      kind: 'picked',
      file: {name: null, mimeType: null},
    });
  });

  test('refuses a file that is too large without copying it', async () => {
    pick.mockResolvedValue([{...document, size: 524_288_001}]);
    expect(await picker.pickFile()).toEqual({
      kind: 'refused',
      problem: 'tooLarge',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('reads a rejection that is not an Error as a cancel', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await picker.pickFile()).toEqual({kind: 'cancelled'});
  });

  test('passes any other failure on', async () => {
    pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});
    await expect(picker.pickFile()).rejects.toEqual({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });

  test.each([
    ['No data was copied to the destination file', 'emptyFile'],
    ['write failed: ENOSPC (No space left on device)', 'noSpace'],
    ['No input stream was found for the source file', 'pickFailed'],
  ])('reads the copy error "%s" as %s', async (copyError, problem) => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);
    expect(await picker.pickFile()).toEqual({kind: 'refused', problem});
  });
});

describe('picking a photo or video', () => {
  test('asks for the original bytes and for no permission', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    await picker.pickMedia();
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'mixed',
      assetRepresentationMode: 'current',
      quality: 1,
    });
  });

  test('finds a copy whose URI is percent-encoded', async () => {
    await files.create('/tmp/生日 1.mov');
    launchImageLibrary.mockResolvedValue({
      assets: [
        {uri: 'file:///tmp/%E7%94%9F%E6%97%A5%201.mov', fileName: '生日 1.mov'},
      ],
    });
    const {file} = await picker.pickMedia();
    expect(files.paths).toEqual([file.path]);
  });

  test.each([
    [{didCancel: true}, {kind: 'cancelled'}],
    [{errorCode: 'others'}, {kind: 'refused', problem: 'pickFailed'}],
    [{assets: []}, {kind: 'refused', problem: 'pickFailed'}],
  ])('reads %j as %j', async (reply, result) => {
    launchImageLibrary.mockResolvedValue(reply);
    expect(await picker.pickMedia()).toEqual(result);
  });

  test('uses the document picker on Android', async () => {
    Platform.OS = 'android';
    await picker.pickMedia();
    expect(pick).toHaveBeenCalledWith(
      expect.objectContaining({type: ['image/*', 'video/*']}),
    );
  });
});

test("clears the pickers' leftovers and nothing else", async () => {
  const others = ['/caches/outgoing', '/tmp/CFNetworkDownload_a1.tmp'];
  for (const path of [
    COPY_FOLDER,
    '/tmp/app.sidepass-Inbox',
    '/tmp/IMG_0042.MOV',
    ...others,
  ]) {
    await files.create(path);
  }
  await picker.clearLeftovers();
  expect(files.paths).toEqual(others);
});
