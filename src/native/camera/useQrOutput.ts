import {
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type {ScannerViewProps} from '../../services';

// A new array on each render would rebuild the output.
const TYPES: ScannedObjectType[] = ['qr'];

/** Apple's decoder. Android has its own file beside this one. */
export function useQrOutput({onScan}: ScannerViewProps) {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
