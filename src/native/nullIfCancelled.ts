import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** For `.catch`: the document picker rejects when the user closes it. */
export function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
