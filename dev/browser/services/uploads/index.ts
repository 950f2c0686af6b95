import type { UploadServices } from '@/lib/services/uploads/types';

export function createBrowserUploadServices(): UploadServices {
  return {};
}
