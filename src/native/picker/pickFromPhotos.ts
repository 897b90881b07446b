import {launchImageLibrary} from 'react-native-image-picker';
import type {PickResult} from '../../services';
import {fromFileUri} from '../../utils';

export async function pickFromPhotos(): Promise<PickResult> {
  // With exactly these options nothing is re-encoded and no permission is asked.
  const {didCancel, assets} = await launchImageLibrary({
    mediaType: 'mixed',
    assetRepresentationMode: 'current',
    quality: 1,
  });
  if (didCancel) {
    return {kind: 'cancelled'};
  }
  const {uri, fileName = null, type = null} = assets?.[0] ?? {};
  if (!uri) {
    return {kind: 'refused', problem: 'pickFailed'};
  }
  return {
    kind: 'picked',
    file: {path: fromFileUri(uri), name: fileName, mimeType: type},
  };
}
