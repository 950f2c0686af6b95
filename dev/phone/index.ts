import { parseServerUrl } from '@/lib/serverUrl';
import { createDeviceServices } from '@/lib/services/device';
import { registerApp } from '@/registerApp';
import { openSoftwareAuthSession } from '@dev/fakes/softwareAuthenticator';

registerApp({
  ...createDeviceServices(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['http', 'https'])),
  openAuthSession: openSoftwareAuthSession,
});
