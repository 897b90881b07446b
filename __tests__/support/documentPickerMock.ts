// The library cannot load without its native module, but its error helpers can.
export {
  errorCodes,
  isErrorWithCode,
} from '../../node_modules/@react-native-documents/picker/src/errors';

export const types = {allFiles: '*/*', images: 'image/*', video: 'video/*'};
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
export const saveDocuments = jest.fn();
