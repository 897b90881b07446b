import React, {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
} from 'react-native-vision-camera';
import type {ScannerViewProps} from '../../services';
import {foreground} from '../foreground';
import {useQrOutput} from './useQrOutput';

export const ScannerView: React.FC<ScannerViewProps> = props => {
  const backCamera = useCameraDevice('back');
  // A Mac has no back camera.
  const [anyCamera] = useCameraDevices();
  const device = backCamera ?? anyCamera;
  const qrOutput = useQrOutput(props);
  const isActive = useSyncExternalStore(
    foreground.subscribe,
    foreground.isActive,
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[qrOutput]}
      onError={props.onError}
    />
  );
};
