import type { ServerConnection } from '@/lib/api/client';

import { createFakeAccountServices, type FakeAccountServices } from './account';
import { createFakeScanServices, type FakeScanServices } from './scan';
import { createFakeSystemServices, type FakeSystemServices } from './system';
import { createFakeUploadServices, type FakeUploadServices } from './uploads';
import { createFakeViewerServices, type FakeViewerServices } from './viewer';

export type FakeServices = ServerConnection &
  FakeSystemServices &
  FakeAccountServices &
  FakeUploadServices &
  FakeViewerServices &
  FakeScanServices;

/** An in-memory device for tests. */
export function createFakeServices({ serverUrl, fetch }: ServerConnection): FakeServices {
  return {
    serverUrl,
    fetch,
    ...createFakeSystemServices(),
    ...createFakeAccountServices(),
    ...createFakeUploadServices(fetch),
    ...createFakeViewerServices(fetch),
    ...createFakeScanServices(),
  };
}
