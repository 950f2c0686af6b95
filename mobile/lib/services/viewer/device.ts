import type { ViewerServices } from './types';

export function createDeviceViewerServices(): ViewerServices {
  return {};
}
