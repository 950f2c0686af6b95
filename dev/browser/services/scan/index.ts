import type { ScanServices } from '@/lib/services/scan/types';

export function createBrowserScanServices(): ScanServices {
  return {};
}
