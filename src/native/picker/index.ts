import {types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FileStore, Picker, PickResult} from '../../services';
import {newOutgoingPath} from '../../transfer';
import {clearPickerCopies} from './clearPickerCopies';
import {pickDocument} from './pickDocument';
import {pickFromPhotos} from './pickFromPhotos';

// On Android the photo library copies a video three times before its size is
// known, and hides a failed copy. The document picker does neither.
const pickMedia = () =>
  Platform.OS === 'android'
    ? pickDocument([types.images, types.video])
    : pickFromPhotos();

export function createPicker(files: FileStore): Picker {
  async function moveToOutgoing(
    picking: Promise<PickResult>,
  ): Promise<PickResult> {
    try {
      const result = await picking;
      if (result.kind !== 'picked') {
        return result;
      }
      const path = newOutgoingPath(files, result.file.name);
      await files.move(result.file.path, path);
      return {kind: 'picked', file: {...result.file, path}};
    } finally {
      await clearPickerCopies(files);
    }
  }

  return {
    pickFile: () => moveToOutgoing(pickDocument([types.allFiles])),
    pickMedia: () => moveToOutgoing(pickMedia()),
    clearLeftovers: () => clearPickerCopies(files),
  };
}
