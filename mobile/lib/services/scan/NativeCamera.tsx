import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from './types';

const JPEG_QUALITY = 0.9;

export function NativeCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactElement {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!cameraView.current) throw new Error('CameraView is not mounted');
      return cameraView.current.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false });
    },
  }));
  return (
    <CameraView
      ref={cameraView}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
