export interface AuthSessionRequest {
  url: string;
  redirectUri: string;
  /** The email that the user typed, if any. It is not part of `url`, which browsers record. */
  loginHint: string;
}

/** Resolves with the redirect to `redirectUri`, or with `null` if the user closes the browser. */
export type OpenAuthSession = (request: AuthSessionRequest) => Promise<string | null>;

export interface AccountServices {
  openAuthSession: OpenAuthSession;
}
