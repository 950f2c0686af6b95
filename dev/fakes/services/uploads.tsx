import type { UploadServices } from '@/lib/services/uploads/types';

export type FakeUploadServices = UploadServices;

export function createFakeUploadServices(_fetch: typeof globalThis.fetch): FakeUploadServices {
  return {};
}
