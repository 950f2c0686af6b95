import { createStore } from 'zustand/vanilla';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import { type ApiClient, createApiClient, type ServerConnection } from '@/lib/api/client';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { SecureStorage } from '@/lib/services/system/types';

const LOGOUT_TIMEOUT_MILLISECONDS = 5000;

export type Session = Schemas['SessionResponse'] & { userId: string; rootFolderId: string };

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Why the previous session ended. */
  endReason: SessionEndReason | null;
}

function buildAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Holds the tokens in secure storage and refreshes them, one refresh at a time. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    endReason: null,
  }));
  readonly anonymousApi: ApiClient;
  private pendingRefresh: Promise<void> | null = null;
  private isSigningOut = false;

  constructor(
    private readonly connection: ServerConnection,
    private readonly secureStorage: SecureStorage,
  ) {
    this.anonymousApi = createApiClient(connection);
  }

  async restoreSession(): Promise<void> {
    // Android's keystore can lose its key. The user then signs in again.
    const stored = await this.secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null);
    this.store.setState({
      isRestored: true,
      session: stored ? (JSON.parse(stored) as Session) : null,
    });
  }

  async startSession(tokens: Schemas['SessionResponse']): Promise<void> {
    const user = await this.anonymousApi.get('/me', {
      headers: buildAuthorizationHeader(tokens.accessToken),
    });
    await this.saveSession({ ...tokens, userId: user.id, rootFolderId: user.rootFolderId });
  }

  /** Signs out on this device even if the server is unreachable. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    this.isSigningOut = true;
    await this.createAccountApi(session.userId)
      .post('/auth/logout', { timeout: LOGOUT_TIMEOUT_MILLISECONDS })
      .catch(() => undefined);
    this.isSigningOut = false;
    await this.endSession('signedOut');
  }

  async endSession(endReason: SessionEndReason): Promise<void> {
    // Other requests are rejected before the response to the logout arrives.
    if (this.isSigningOut) return;
    this.store.setState({ session: null, endReason });
    await this.secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  /** Returns a client that never sends the token of another account than `userId`. */
  createAccountApi(userId: string): ApiClient {
    return createApiClient(this.connection, async (sendRequest) => {
      const session = this.getSession(userId);
      try {
        return await sendRequest(buildAuthorizationHeader(session.accessToken));
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token')) throw error;
        await this.refreshSession(session);
        return sendRequest(buildAuthorizationHeader(this.getSession(userId).accessToken));
      }
    });
  }

  private getSession(userId: string): Session {
    const { session } = this.store.getState();
    if (session?.userId !== userId)
      throw new ApiError('invalid_token', 401, `userId=${userId} is not signed in`);
    return session;
  }

  private isCurrentSession(session: Session): boolean {
    return this.store.getState().session === session;
  }

  private async saveSession(session: Session): Promise<void> {
    this.store.setState({ session, endReason: null });
    await this.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  private async refreshSession(session: Session): Promise<void> {
    if (!this.isCurrentSession(session)) return;
    this.pendingRefresh ??= this.rotateTokens(session).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  /** Only a rejected refresh token ends the session. Any other failure reaches the caller. */
  private async rotateTokens(session: Session): Promise<void> {
    try {
      const tokens = await this.anonymousApi.post('/auth/refresh', {
        body: { refreshToken: session.refreshToken },
      });
      if (this.isCurrentSession(session)) await this.saveSession({ ...session, ...tokens });
    } catch (error) {
      if (
        hasErrorCode(error, 'invalid_token', 'account_deleted') &&
        this.isCurrentSession(session)
      ) {
        await this.endSession(
          hasErrorCode(error, 'account_deleted') ? 'accountDeleted' : 'expired',
        );
      }
      throw error;
    }
  }
}
