import { Camera } from 'expo-camera';

import { scanImages } from './images';
import { NativeCamera } from './NativeCamera';
import type { ScanServices } from './types';

export function createDeviceScanServices(): ScanServices {
  return {
    hasCameraAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    Camera: NativeCamera,
    scanImages,
  };
}
