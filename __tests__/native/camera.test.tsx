import {render, renderHook} from '@testing-library/react-native';
import React from 'react';
import {
  Camera,
  useCameraDevices,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {camera} from '../../src/native/camera';
import {useQrOutput as useAndroidQrOutput} from '../../src/native/camera/useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    createDeviceFactory: jest.fn(),
  },
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => undefined,
  useCameraDevices: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();

function showScannerWith(devices) {
  useCameraDevices.mockReturnValue(devices);
  render(<camera.ScannerView onScan={onScan} />);
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'askable'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reads the status %s as %s', async (status, permission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await camera.getPermission()).toBe(permission);
});

test('asks although the status says denied, as after a dismissed dialog on Android', async () => {
  VisionCamera.cameraPermissionStatus = 'denied';
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  expect(await camera.requestPermission()).toBe(true);
});

test('finds no camera in an empty device list', async () => {
  VisionCamera.createDeviceFactory.mockResolvedValue({cameraDevices: []});
  expect(await camera.isPresent()).toBe(false);
});

test('draws nothing while the device list loads', () => {
  showScannerWith([]);
  expect(Camera).not.toHaveBeenCalled();
});

test('uses any camera when there is no back camera', () => {
  showScannerWith([{position: 'front'}]);
  expect(Camera.mock.lastCall[0].device).toEqual({position: 'front'});
});

test('reports only the codes that iOS could read', () => {
  showScannerWith([]);
  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    {type: 'face'},
    {value: undefined},
    {value: 'text'},
  ]);
  expect(onScan.mock.calls).toEqual([['text']]);
});

test('reports only the codes that Android could read', () => {
  renderHook(() => useAndroidQrOutput({onScan}));
  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    {rawValue: undefined},
    {rawValue: 'text'},
  ]);
  expect(onScan.mock.calls).toEqual([['text']]);
});
