import type { ComponentType, Ref } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** An upright JPEG in a temporary file. */
export interface ScanImage extends Size {
  uri: string;
}

export interface PixelRegion extends Size {
  originX: number;
  originY: number;
}

export interface ScanImageStore {
  /** Saves a `region` of the image, scaled to `size`, as a new image. */
  extractRegion: (uri: string, region: PixelRegion, size: Size) => Promise<ScanImage>;
  readImage: (uri: string) => Promise<ArrayBuffer>;
  /** Resolves with the URI of the new file. */
  writeImage: (jpeg: ArrayBuffer) => Promise<string>;
  deleteImage: (uri: string) => void;
  deleteAllImages: () => void;
}

export interface CameraHandle {
  takePhoto: () => Promise<ScanImage>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` must not be called before this. */
  onReady: () => void;
  onError: () => void;
}

export interface ScanServices {
  hasCameraAccess: () => Promise<boolean>;
  /** Shows the system's prompt unless the user has already decided. */
  requestCameraAccess: () => Promise<boolean>;
  /** The live preview of the back camera. It fills its parent. */
  Camera: ComponentType<CameraProps>;
  scanImages: ScanImageStore;
}
