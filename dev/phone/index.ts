import { registerDevMenuItems } from 'expo-dev-client';

import { PUSH_EVENT_TYPES } from '@/lib/pushEvents';
import { parseServerUrl } from '@/lib/serverUrl';
import { createDeviceServices } from '@/lib/services/device';
import { registerApp } from '@/registerApp';
import { FakePushService } from '@dev/fakes/FakePushService';
import { openSoftwareAuthSession } from '@dev/fakes/softwareAuthenticator';

const pushService = new FakePushService();

void registerDevMenuItems(
  PUSH_EVENT_TYPES.map((type) => ({
    name: `Emit push event: ${type}`,
    callback: () => pushService.emitEvent(type),
    shouldCollapse: true,
  })),
);

registerApp({
  ...createDeviceServices(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['http', 'https'])),
  openAuthSession: openSoftwareAuthSession,
  pushService,
});
