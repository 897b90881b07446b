import {getDeviceType} from 'react-native-device-info';
import {readDevice} from '../../src/native/device';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test.each([
  ['Handset', 'phone'],
  ['Tablet', 'tablet'],
  ['Desktop', 'desktop'],
  ['unknown', 'phone'],
])('calls the device type %s a %s', (type, platform) => {
  getDeviceType.mockReturnValue(type);
  expect(readDevice().platform).toBe(platform);
});
