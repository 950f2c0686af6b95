import type { ScanServices } from '@/lib/services/scan/types';

export type FakeScanServices = ScanServices;

export function createFakeScanServices(): FakeScanServices {
  return {};
}
