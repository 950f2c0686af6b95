import type { AccountServices, OpenAuthSession } from '@/lib/services/account/types';
import { openSoftwareAuthSession } from '@dev/fakes/softwareAuthenticator';

declare global {
  interface Window {
    /** Set by an end-to-end test that opens the server's real passkey page. */
    openAuthSession?: OpenAuthSession;
  }
}

export function createBrowserAccountServices(): AccountServices {
  return { openAuthSession: window.openAuthSession ?? openSoftwareAuthSession };
}
