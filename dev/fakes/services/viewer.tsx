import type { ViewerServices } from '@/lib/services/viewer/types';

export type FakeViewerServices = ViewerServices;

export function createFakeViewerServices(_fetch: typeof globalThis.fetch): FakeViewerServices {
  return {};
}
