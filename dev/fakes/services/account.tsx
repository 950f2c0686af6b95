import { createApiClient, type ServerConnection } from '@/lib/api/client';
import type { AccountServices, OpenAuthSession } from '@/lib/services/account/types';

import { FAKE_CREDENTIALS } from '../api/FakeAuth';
import { FakePushService } from '../FakePushService';
import { verifyAssertion } from '../softwareAuthenticator';

export interface FakeAccountServices extends AccountServices {
  pushService: FakePushService;
}

/** An auth session in which the user presents the passkey that `FakeAuth` accepts. */
export function createPasskeyAuthSession(server: ServerConnection): OpenAuthSession {
  return (request) =>
    verifyAssertion(createApiClient(server), request, FAKE_CREDENTIALS.passkeyAssertion);
}

/** The user closes each auth session, unless a test replaces `openAuthSession`. */
export function createFakeAccountServices(): FakeAccountServices {
  return { openAuthSession: async () => null, pushService: new FakePushService() };
}
