import type { ScanServices } from './types';

export function createDeviceScanServices(): ScanServices {
  return {};
}
