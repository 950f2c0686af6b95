// The CommonJS build is the package's main entry. Metro cannot load its ES module build.
import { degrees, JpegEmbedder, PDFDocument } from 'pdf-lib/cjs';

import type { ScanImageStore, Size } from '@/lib/services/scan/types';

import { fitSize } from './geometry';
import type { ScanPage } from './pages';

// The long side of A4.
const PAGE_BOUNDS_POINTS = { width: 842, height: 842 };

export async function readJpegSize(jpeg: ArrayBuffer): Promise<Size> {
  const { width, height } = await JpegEmbedder.for(new Uint8Array(jpeg));
  return { width, height };
}

/** Embeds each JPEG without decoding it. */
export async function buildPdf(
  pages: Pick<ScanPage, 'image' | 'rotationDegrees'>[],
  images: ScanImageStore,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const { image, rotationDegrees } of pages) {
    if (!image) throw new Error(`page at index=${document.getPageCount()} has no image`);
    const size = fitSize(image, PAGE_BOUNDS_POINTS);
    const page = document.addPage([size.width, size.height]);
    page.drawImage(await document.embedJpg(await images.readImage(image.uri)), size);
    page.setRotation(degrees(rotationDegrees));
  }
  return document.save();
}
