import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { create } from 'zustand';

import type { CameraProps } from '@/lib/services/scan/types';

import { hasCameraState } from './cameraState';
import { saveCanvas } from './images';
import { drawPhoto, PHOTO_SIZE } from './photos';

const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const usePhotoIndex = create(() => 0);

/** Shows a generated page on a table, and the next one after each photo. */
export function FakeCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactElement {
  const preview = useRef<HTMLCanvasElement>(null);
  const photoIndex = usePhotoIndex();
  const photo = useMemo(() => drawPhoto(photoIndex, isTorchOn), [photoIndex, isTorchOn]);
  const reportState = useEffectEvent(() => (hasCameraState('unavailable') ? onError() : onReady()));

  useEffect(() => reportState(), []);
  useEffect(() => preview.current?.getContext('2d')?.drawImage(photo, 0, 0), [photo]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const image = await saveCanvas(photo);
      usePhotoIndex.setState(photoIndex + 1);
      return image;
    },
  }));

  return <canvas ref={preview} {...PHOTO_SIZE} style={PREVIEW_STYLE} />;
}
