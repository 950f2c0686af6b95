import { openAuthSessionAsync } from 'expo-web-browser';

import { createLocalPushService } from './localPush';
import type { AccountServices, AuthSessionRequest } from './types';

async function openAuthSession({ url, redirectUri }: AuthSessionRequest): Promise<string | null> {
  // The passkey page needs no cookies, and iOS then skips its consent dialog.
  const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : null;
}

export function createDeviceAccountServices(): AccountServices {
  return { openAuthSession, pushService: createLocalPushService() };
}
