import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerViewProps} from '../../services';

// A new array on each render would rebuild the output.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** ML Kit's decoder. AndroidManifest.xml removes its metrics uploader. */
export function useQrOutput({onScan, onError}: ScannerViewProps) {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const {rawValue} of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    onError,
  });
}
