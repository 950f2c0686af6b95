import { createHash, randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, request } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';
import type { Session } from '@/lib/auth/sessionManager';

export interface Credentials {
  email: string;
  password: string;
}

function createHttpContext(extraHTTPHeaders?: Record<string, string>): Promise<APIRequestContext> {
  return request.newContext({
    baseURL: process.env.E2E_API_URL,
    failOnStatusCode: true,
    extraHTTPHeaders,
  });
}

/** Creates an empty account through the development server. */
export async function createCredentials(
  options: { totpSecret?: string; quotaBytes?: number } = {},
): Promise<Credentials> {
  const http = await createHttpContext();
  return (await http.post('/dev/accounts', { data: options })).json();
}

/** A signed-in API client that prepares and inspects a test's data. */
export class TestAccount {
  private constructor(
    readonly credentials: Credentials,
    readonly session: Session,
    readonly http: APIRequestContext,
  ) {}

  static async signIn({ email, password }: Credentials): Promise<TestAccount> {
    const response = await (
      await createHttpContext()
    ).post('/auth/login', { data: { email, password } });
    const tokens: Schemas['SessionResponse'] = await response.json();
    const http = await createHttpContext({ Authorization: `Bearer ${tokens.accessToken}` });
    const user: Schemas['UserResponse'] = await (await http.get('/me')).json();
    return new TestAccount(
      { email, password },
      { ...tokens, userId: user.id, rootFolderId: user.rootFolderId },
      http,
    );
  }

  async getJson<Body>(path: string): Promise<Body> {
    return (await this.http.get(path)).json();
  }

  async postJson<Body>(path: string, data: object = {}): Promise<Body> {
    return (await this.http.post(path, { data })).json();
  }

  createFolder(
    name: string,
    parentId = this.session.rootFolderId,
  ): Promise<Schemas['FolderResponse']> {
    return this.postJson('/folders', { name, parentId });
  }

  /** `content` must fit into one part. */
  async uploadFile(
    name: string,
    content: Buffer,
    folderId = this.session.rootFolderId,
  ): Promise<Schemas['FileResponse']> {
    const id = randomUUID();
    const digest = createHash('sha256').update(content).digest('base64');
    await this.postJson('/uploads', { id, folderId, name, sizeBytes: content.length });
    await this.http.put(`/uploads/${id}/parts/0`, {
      data: content,
      headers: { 'Content-Digest': `sha-256=:${digest}:` },
    });
    return this.postJson(`/uploads/${id}/complete`);
  }

  /** New files stay pending until the returned function is called. */
  async pauseProcessing(): Promise<() => Promise<void>> {
    await this.postJson('/dev/processing/pause');
    return () => this.postJson('/dev/processing/resume');
  }

  async waitUntilProcessed(fileId: string): Promise<void> {
    await expect
      .poll(() => this.getJson(`/files/${fileId}`))
      .not.toMatchObject({ indexState: 'pending' });
  }
}
