import {Platform} from 'react-native';
import {
  getDeviceName,
  getDeviceType,
  getModel,
  getVersion,
} from 'react-native-device-info';
import type {Device, DevicePlatform} from '../services';

const PLATFORMS: Record<string, DevicePlatform> = {
  Tablet: 'tablet',
  // The iPad app on an Apple-silicon Mac.
  Desktop: 'desktop',
};

export function readDevice(): Device {
  return {
    platform: PLATFORMS[getDeviceType()] ?? 'phone',
    system: Platform.OS === 'android' ? 'android' : 'ios',
    model: getModel(),
    appVersion: getVersion(),
    getSystemName: getDeviceName,
  };
}
