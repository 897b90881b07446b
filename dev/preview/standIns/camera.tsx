import jsQR from 'jsqr';
import React, {useEffect} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import type {Camera, ScannerViewProps} from '../../../src/services';
import {switches} from '../switches';

const FRAME_INTERVAL_MS = 300;

async function decodeQr(pictureUrl: string): Promise<string | undefined> {
  const picture = Object.assign(document.createElement('img'), {
    src: pictureUrl,
  });
  await picture.decode();
  const {width, height} = picture;
  const canvas = new OffscreenCanvas(width * 2, height * 2).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  canvas.drawImage(picture, 0, 0, width * 2, height * 2);
  const frame = canvas.getImageData(0, 0, width * 2, height * 2);
  return jsQR(frame.data, frame.width, frame.height)?.data;
}

const ScannerView: React.FC<ScannerViewProps> = ({onScan}) => {
  const uri = useStore(switches, state => state.cameraPicture);

  useEffect(() => {
    const timer = setInterval(async () => {
      const text = uri && (await decodeQr(uri));
      if (text) {
        onScan(text);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [uri, onScan]);

  return (
    uri && (
      <Image
        source={{uri}}
        resizeMode="center"
        style={StyleSheet.absoluteFill}
      />
    )
  );
};

export const camera: Camera = {
  isPresent: async () => switches.getState().camera,
  getPermission: async () =>
    switches.getState().cameraPermission ? 'granted' : 'denied',
  requestPermission: async () => switches.getState().cameraPermission,
  ScannerView,
};
