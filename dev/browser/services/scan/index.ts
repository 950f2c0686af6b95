import type { ScanServices } from '@/lib/services/scan/types';

import { hasCameraState } from './cameraState';
import { FakeCamera } from './FakeCamera';
import { scanImages } from './images';

export function createBrowserScanServices(): ScanServices {
  const hasCameraAccess = async (): Promise<boolean> => !hasCameraState('denied');
  return { hasCameraAccess, requestCameraAccess: hasCameraAccess, Camera: FakeCamera, scanImages };
}
