import { renderAsync, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { createRef } from 'react';

import { createDeviceScanServices } from './device';
import type { CameraHandle } from './types';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SIZE = { width: 30, height: 40 };
const IMAGE = { ...SIZE, uri: 'file:///cache/page.jpg' };
const REGION = { originX: 1, originY: 2, width: 300, height: 400 };
const { scanImages, ...services } = createDeviceScanServices();

function mockManipulator() {
  const bitmap = { saveAsync: jest.fn().mockResolvedValue(IMAGE), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => bitmap,
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { bitmap, context };
}

async function renderCamera(isTorchOn = false) {
  jest.spyOn(CameraView.prototype, 'render').mockReturnValue(<></>);
  const camera = createRef<CameraHandle>();
  await renderAsync(
    <services.Camera ref={camera} isTorchOn={isTorchOn} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return camera;
}

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('the permission request reports granted=%s', async (granted) => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ granted } as PermissionResponse);

  expect(await services.requestCameraAccess()).toBe(granted);
});

test('the camera returns the captured photo', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ ...IMAGE, format: 'jpg' });
  const camera = await renderCamera();

  expect(await camera.current?.takePhoto()).toMatchObject(IMAGE);
});

test('the torch state reaches the camera view', async () => {
  await renderCamera(true);

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test('a region is cropped, resized and saved', async () => {
  const { context } = mockManipulator();

  expect(await scanImages.extractRegion(IMAGE.uri, REGION, SIZE)).toEqual(IMAGE);
  expect(context.crop).toHaveBeenCalledWith(REGION);
  expect(context.resize).toHaveBeenCalledWith(SIZE);
});

test('the bitmaps are released if saving fails', async () => {
  const { bitmap, context } = mockManipulator();
  bitmap.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(scanImages.extractRegion(IMAGE.uri, REGION, SIZE)).rejects.toThrow('ENOSPC');
  expect(context.release).toHaveBeenCalled();
  expect(bitmap.release).toHaveBeenCalled();
});

test('a written image can be read', async () => {
  const uri = await scanImages.writeImage(new Uint8Array([1, 2, 3]).buffer);

  expect([...new Uint8Array(await scanImages.readImage(uri))]).toEqual([1, 2, 3]);
});

test.each(['scans', 'Camera', 'ImageManipulator'])('cleanup deletes the directory %s', (name) => {
  const file = new File(Paths.cache, name, 'photo.jpg');
  file.create({ intermediates: true });

  scanImages.deleteAllImages();

  expect(file.exists).toBe(false);
});
