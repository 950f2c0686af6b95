import type { ScanImage } from '@/lib/services/scan/types';

import type { Corners } from './geometry';

/** The PDF is assembled in memory, where it takes at most 2 MB a page. */
export const MAX_PAGE_COUNT = 50;

/** `unavailable` means that the server gave no result, and `manual` that the user set the crop. */
export type DetectionState = 'pending' | 'found' | 'notFound' | 'unavailable' | 'manual';

/** The server renders a `corrected` page, and the phone a `cropped` one. */
type RenderState = 'pending' | 'corrected' | 'cropped' | 'failed';

export interface ScanPage {
  id: string;
  photo: ScanImage;
  corners: Corners;
  detectionState: DetectionState;
  /** The page as it goes into the PDF, before rotation. */
  image: ScanImage | null;
  renderState: RenderState;
  /** Clockwise, and a multiple of 90. */
  rotationDegrees: number;
}

export interface ScanTarget {
  folderId: string;
  /** Without the extension. Absent until the user edits the default name. */
  name?: string;
}

export interface UnsavedScan extends ScanTarget {
  pages: ScanPage[];
}

export function needsRetry({ renderState }: ScanPage): boolean {
  return renderState === 'cropped' || renderState === 'failed';
}
