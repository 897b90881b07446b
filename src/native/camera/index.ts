import {VisionCamera} from 'react-native-vision-camera';
import type {Camera} from '../../services';
import {ScannerView} from './ScannerView';

const PERMISSIONS = {
  authorized: 'granted',
  'not-determined': 'askable',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const camera: Camera = {
  async isPresent() {
    const {cameraDevices} = await VisionCamera.createDeviceFactory();
    return cameraDevices.length > 0;
  },
  getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  // Asks whatever the status says: on Android a dismissed dialog reads "denied".
  requestPermission: () => VisionCamera.requestCameraPermission(),
  ScannerView,
};
