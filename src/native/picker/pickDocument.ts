import {keepLocalCopy, pick} from '@react-native-documents/picker';
import type {PickProblem, PickResult} from '../../services';
import {MAX_FILE_BYTES} from '../../transfer';
import {fromFileUri} from '../../utils';
import {nullIfCancelled} from '../nullIfCancelled';

export async function pickDocument(type: string[]): Promise<PickResult> {
  // In "open" mode, `keepLocalCopy` would move the user's original on iOS.
  const documents = await pick({mode: 'import', type}).catch(nullIfCancelled);
  if (!documents) {
    return {kind: 'cancelled'};
  }
  const [{uri, name, size, type: mimeType}] = documents;
  if (size !== null && size > MAX_FILE_BYTES) {
    return {kind: 'refused', problem: 'tooLarge'};
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return {kind: 'refused', problem: problemOf(copy.copyError)};
  }
  return {
    kind: 'picked',
    file: {path: fromFileUri(copy.localUri), name, mimeType},
  };
}

// The library gives a message and no code.
function problemOf(copyError: string): PickProblem {
  if (copyError.includes('No data was copied')) {
    return 'emptyFile';
  }
  return copyError.includes('No space left') ? 'noSpace' : 'pickFailed';
}
