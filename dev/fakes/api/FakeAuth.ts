import type { Schemas } from '@/lib/api/types';

import { createErrorResponse, type FakeRouter } from './FakeRouter';

export class FakeAuth {
  readonly user: Schemas['UserResponse'] = {
    id: 'user',
    email: 'office@example.com',
    displayName: 'Office',
    storageUsedBytes: 0,
    storageQuotaBytes: 50e9,
    twoFactorEnabled: false,
    passkeyCount: 1,
    pushEnabled: false,
    rootFolderId: 'root',
    hosting: {
      countryCode: 'AT',
      city: 'Vienna',
      operatorName: 'Kastl Development',
      contactEmail: 'privacy@example.com',
      privacyPolicyUrl: 'https://example.com/privacy',
      imprintUrl: 'https://example.com/imprint',
      modelName: 'Development fake',
      webSearchAvailable: true,
      backupRetentionDays: 30,
    },
  };
  private validAccessToken: string | null = null;
  private tokenCount = 0;

  constructor(router: FakeRouter) {
    router.addInterceptor(async ({ route, headers }, handleRequest) => {
      const isAllowed =
        route.startsWith('post /auth/') ||
        headers.get('Authorization') === `Bearer ${this.validAccessToken}`;
      return isAllowed ? handleRequest() : createErrorResponse(401, 'invalid_token');
    });
    router.setHandler('get', '/me', () => this.user);
    router.setHandler('post', '/auth/refresh', () => this.issueTokens());
    router.setHandler('post', '/auth/logout', () => this.expireAccessToken());
  }

  issueTokens(): Schemas['SessionResponse'] {
    this.tokenCount += 1;
    this.validAccessToken = `access-${this.tokenCount}`;
    return {
      accessToken: this.validAccessToken,
      refreshToken: `refresh-${this.tokenCount}`,
      expiresAt: new Date(Date.now() + 900_000).toISOString(),
    };
  }

  expireAccessToken(): void {
    this.validAccessToken = null;
  }
}
