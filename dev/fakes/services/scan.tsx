import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraProps, ScanImage, ScanServices, Size } from '@/lib/services/scan/types';

const PHOTO_SIZE = { width: 3000, height: 4000 };

export interface FakeScanServices extends ScanServices {
  /** A test can change these fields. `bytesPerPixel` sets the size of the images that are saved. */
  cameraState: { hasAccess: boolean; isAvailable: boolean; bytesPerPixel: number };
  /** The temporary images by URI. */
  scanFiles: Map<string, ArrayBuffer>;
  takePhoto: () => Promise<ScanImage>;
}

/** Returns a JPEG frame header, padded to `sizeBytes`, which is enough to embed it in a PDF. */
export function buildFakeJpeg({ width, height }: Size, sizeBytes = 0): ArrayBuffer {
  const header = [0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, height >> 8, height, width >> 8, width, 3];
  const bytes = new Uint8Array(Math.max(sizeBytes, header.length));
  bytes.set(header);
  return bytes.buffer;
}

export function createFakeScanServices(): FakeScanServices {
  const cameraState = { hasAccess: true, isAvailable: true, bytesPerPixel: 0 };
  const scanFiles = new Map<string, ArrayBuffer>();
  let fileCount = 0;

  async function writeImage(jpeg: ArrayBuffer): Promise<string> {
    const uri = `file:///cache/scans/${fileCount++}.jpg`;
    scanFiles.set(uri, jpeg);
    return uri;
  }

  async function readImage(uri: string): Promise<ArrayBuffer> {
    const jpeg = scanFiles.get(uri);
    if (!jpeg) throw new Error(`uri=${uri} does not exist`);
    return jpeg;
  }

  async function createImage(size: Size): Promise<ScanImage> {
    const sizeBytes = Math.round(size.width * size.height * cameraState.bytesPerPixel);
    return { ...size, uri: await writeImage(buildFakeJpeg(size, sizeBytes)) };
  }

  const takePhoto = (): Promise<ScanImage> => createImage(PHOTO_SIZE);
  const hasCameraAccess = async (): Promise<boolean> => cameraState.hasAccess;

  function FakeCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactElement {
    const reportState = useEffectEvent(() => (cameraState.isAvailable ? onReady() : onError()));
    useEffect(() => reportState(), []);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <View testID={isTorchOn ? 'camera-with-torch' : 'camera'} />;
  }

  return {
    cameraState,
    scanFiles,
    takePhoto,
    hasCameraAccess,
    requestCameraAccess: hasCameraAccess,
    Camera: FakeCamera,
    scanImages: {
      extractRegion: (uri, _, size) => readImage(uri).then(() => createImage(size)),
      readImage,
      writeImage,
      deleteImage: (uri) => void scanFiles.delete(uri),
      deleteAllImages: () => scanFiles.clear(),
    },
  };
}
