import type { ViewerServices } from '@/lib/services/viewer/types';

export function createBrowserViewerServices(): ViewerServices {
  return {};
}
