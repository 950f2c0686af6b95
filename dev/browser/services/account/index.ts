import type { AccountServices, OpenAuthSession } from '@/lib/services/account/types';
import { FakePushService } from '@dev/fakes/FakePushService';
import { openSoftwareAuthSession } from '@dev/fakes/softwareAuthenticator';

declare global {
  interface Window {
    /** Set by an end-to-end test that opens the server's real passkey page. */
    openAuthSession?: OpenAuthSession;
    /** For the console: `pushService.emitEvent('hub_ready', hubId)`. */
    pushService: FakePushService;
  }
}

export function createBrowserAccountServices(): AccountServices {
  window.pushService = new FakePushService();
  return {
    openAuthSession: window.openAuthSession ?? openSoftwareAuthSession,
    pushService: window.pushService,
  };
}
