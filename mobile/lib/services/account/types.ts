import type { PushEvent } from '@/lib/pushEvents';

export interface AuthSessionRequest {
  url: string;
  redirectUri: string;
  /** The email that the user typed, if any. It is not part of `url`, which browsers record. */
  loginHint: string;
}

/** Resolves with the redirect to `redirectUri`, or with `null` if the user closes the browser. */
export type OpenAuthSession = (request: AuthSessionRequest) => Promise<string | null>;

export interface PushService {
  /** Starts to show events as notifications. It never asks for the permission. */
  register: () => Promise<void>;
  /** Stops, and removes the notifications that are still shown. */
  unregister: () => Promise<void>;
  onEvent: (type: PushEvent['type'], id: string) => Promise<void>;
  hasPermission: () => Promise<boolean>;
  /** Resolves with whether it is granted. After a denial the system no longer asks. */
  requestPermission: () => Promise<boolean>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  addTapListener: (listener: (event: PushEvent) => void) => () => void;
}

export interface AccountServices {
  openAuthSession: OpenAuthSession;
  pushService: PushService;
}
