import { onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { ScanImage, ScanImageStore } from '@/lib/services/scan/types';

import { type Corners, fitSize, getPixelRegion, WHOLE_PHOTO } from './geometry';
import type { ScanPage } from './pages';
import { readJpegSize } from './pdf';

const PHOTO_SIZE_PIXELS = 3200;
const DETECTION_SIZE_PIXELS = 960;
// A4 at 200 dpi.
const PAGE_SIZE_PIXELS = 2339;
// With its share of the PDF's structure, a page stays under 1 MB.
const MAX_PAGE_SIZE_BYTES = 950_000;
const DOWNSCALE_FACTOR = 0.85;

export interface ScanContext {
  api: ApiClient;
  images: ScanImageStore;
}

function cropImage(
  images: ScanImageStore,
  image: ScanImage,
  corners: Corners,
  maxSizePixels: number,
): Promise<ScanImage> {
  const region = getPixelRegion(corners, image);
  const longSide = Math.min(Math.max(region.width, region.height), maxSizePixels);
  return images.extractRegion(
    image.uri,
    region,
    fitSize(region, { width: longSide, height: longSide }),
  );
}

/** Replaces the camera's file with a copy of bounded size that has no metadata. */
export function importPhoto(images: ScanImageStore, original: ScanImage): Promise<ScanImage> {
  return cropImage(images, original, WHOLE_PHOTO, PHOTO_SIZE_PIXELS).finally(() =>
    images.deleteImage(original.uri),
  );
}

async function requestCorners(
  { api, images }: ScanContext,
  photo: ScanImage,
): Promise<Corners | null> {
  const { uri } = await cropImage(images, photo, WHOLE_PHOTO, DETECTION_SIZE_PIXELS);
  const body = await images.readImage(uri).finally(() => images.deleteImage(uri));
  return (await api.post('/scans/detect', { body })).corners;
}

export async function detectPage(
  context: ScanContext,
  photo: ScanImage,
): Promise<Pick<ScanPage, 'corners' | 'detectionState'>> {
  const fallback = { corners: WHOLE_PHOTO, detectionState: 'unavailable' } as const;
  if (!onlineManager.isOnline()) return fallback;
  try {
    const corners = await requestCorners(context, photo);
    return { corners: corners ?? WHOLE_PHOTO, detectionState: corners ? 'found' : 'notFound' };
  } catch {
    return fallback;
  }
}

async function correctOnServer(
  { api, images }: ScanContext,
  { photo, corners }: ScanPage,
): Promise<ScanImage> {
  const jpeg = await api.post('/scans/correct', {
    query: { corners: corners.flatMap(({ x, y }) => [x, y]).join(',') },
    body: await images.readImage(photo.uri),
    responseType: 'arraybuffer',
  });
  return { ...(await readJpegSize(jpeg)), uri: await images.writeImage(jpeg) };
}

async function cropOnDevice(
  images: ScanImageStore,
  page: ScanPage,
  maxSizePixels = PAGE_SIZE_PIXELS,
): Promise<ScanImage> {
  const image = await cropImage(images, page.photo, page.corners, maxSizePixels);
  if ((await images.readImage(image.uri)).byteLength <= MAX_PAGE_SIZE_BYTES) return image;
  images.deleteImage(image.uri);
  return cropOnDevice(images, page, Math.max(image.width, image.height) * DOWNSCALE_FACTOR);
}

/** Falls back to a rectangular crop, so that a scan can be saved without the server. */
export async function renderPage(
  context: ScanContext,
  page: ScanPage,
): Promise<Pick<ScanPage, 'image' | 'renderState'>> {
  if (onlineManager.isOnline() && page.detectionState !== 'unavailable') {
    const image = await correctOnServer(context, page).catch(() => null);
    if (image) return { image, renderState: 'corrected' };
  }
  const image = await cropOnDevice(context.images, page).catch(() => null);
  return { image, renderState: image ? 'cropped' : 'failed' };
}
