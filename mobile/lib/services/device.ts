import { fetch } from 'expo/fetch';

import { createDeviceAccountServices } from './account/device';
import { createDeviceScanServices } from './scan/device';
import { createDeviceSystemServices } from './system/device';
import type { Services } from './types';
import { createDeviceUploadServices } from './uploads/device';
import { createDeviceViewerServices } from './viewer/device';

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    fetch: fetch as typeof globalThis.fetch,
    ...createDeviceSystemServices(),
    ...createDeviceAccountServices(),
    ...createDeviceUploadServices(),
    ...createDeviceViewerServices(),
    ...createDeviceScanServices(),
  };
}
