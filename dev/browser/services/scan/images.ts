import type { ScanImage, ScanImageStore, Size } from '@/lib/services/scan/types';

const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.85 };

const blobsByUri = new Map<string, Blob>();

function saveBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`uri=${uri} does not exist`);
  return blob;
}

function deleteImage(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('2d canvas context is unavailable');
  return context;
}

export async function saveCanvas(canvas: OffscreenCanvas): Promise<ScanImage> {
  const uri = saveBlob(await canvas.convertToBlob(JPEG_OPTIONS));
  return { uri, width: canvas.width, height: canvas.height };
}

export const scanImages: ScanImageStore = {
  extractRegion: async (uri, { originX, originY, width, height }, size) => {
    const bitmap = await createImageBitmap(getBlob(uri), originX, originY, width, height);
    const context = createCanvasContext(size);
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    return saveCanvas(context.canvas);
  },
  readImage: async (uri) => getBlob(uri).arrayBuffer(),
  writeImage: async (jpeg) => saveBlob(new Blob([jpeg], JPEG_OPTIONS)),
  deleteImage,
  deleteAllImages: () => [...blobsByUri.keys()].forEach(deleteImage),
};
