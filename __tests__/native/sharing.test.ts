import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {sharing} from '../../src/native/sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () =>
  require('../support/documentPickerMock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {
  path: '/Documents/a #1?.pdf',
  name: 'a #1?.pdf',
  mimeType: 'application/pdf',
};

test('encodes a name that would cut the URL short', async () => {
  await sharing.shareFile(file);
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///Documents/a%20%231%3F.pdf',
  );
});

test.each([
  ['file', () => sharing.shareFile(file)],
  ['message', () => sharing.shareText('hello')],
])('dismissing the sheet for a %s is no error', async (_, share) => {
  Share.open.mockImplementation(({failOnCancel = true}) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : {dismissedAction: true},
  );
  await expect(share()).resolves.toBeUndefined();
});

test('exports a copy, so that the received file stays', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);
  await sharing.exportFile(file);
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({copy: true}),
  );
});

test('cancelling an export is no error', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});
  await expect(sharing.exportFile(file)).resolves.toBeUndefined();
});

test('a write error inside a resolved export is a failure', async () => {
  saveDocuments.mockResolvedValue([{error: 'No space left on device'}]);
  await expect(sharing.exportFile(file)).rejects.toThrow('No space left');
});
