import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfExists } from '@/lib/services/files';

import type { ScanImageStore } from './types';

const PAGE_DIRECTORY_NAME = 'scans';
// expo-camera and expo-image-manipulator choose their own directories in the cache.
const DIRECTORY_NAMES = [PAGE_DIRECTORY_NAME, 'Camera', 'ImageManipulator'];
const JPEG_QUALITY = 0.8;

export const scanImages: ScanImageStore = {
  extractRegion: async (uri, region, size) => {
    // The bitmaps are released explicitly, because garbage collection can be many pages away.
    const context = ImageManipulator.manipulate(uri).crop(region).resize(size);
    const bitmap = await context.renderAsync().finally(() => context.release());
    return bitmap
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => bitmap.release());
  },
  readImage: (uri) => new File(uri).arrayBuffer(),
  writeImage: async (jpeg) => {
    const file = new File(Paths.cache, PAGE_DIRECTORY_NAME, `${randomUUID()}.jpg`);
    file.create({ intermediates: true });
    file.write(new Uint8Array(jpeg));
    return file.uri;
  },
  deleteImage: (uri) => deleteIfExists(new File(uri)),
  deleteAllImages: () =>
    DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name))),
};
