import type { UploadServices } from './types';

export function createDeviceUploadServices(): UploadServices {
  return {};
}
