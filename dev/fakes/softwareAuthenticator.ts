import { type ApiClient, createApiClient } from '@/lib/api/client';
import { parseErrorResponse } from '@/lib/api/errors';
import type { AuthSessionRequest } from '@/lib/services/account/types';
import devAccounts from '@dev/accounts.json';

/** Sends `credential` as the passkey page would, and resolves with the redirect to the app. */
export async function verifyAssertion(
  api: ApiClient,
  { url, redirectUri }: AuthSessionRequest,
  credential: Record<string, unknown>,
): Promise<string> {
  const { searchParams } = new URL(url);
  const { redirectUrl } = await api.post('/auth/passkey/verify', {
    body: {
      credential,
      redirectUri,
      codeChallenge: String(searchParams.get('code_challenge')),
      state: String(searchParams.get('state')),
    },
  });
  return redirectUrl;
}

/**
 * Replaces the passkey page with the development server's software authenticator. It uses the
 * seeded passkey of `loginHint`, or that of the first account of accounts.json.
 */
export async function openSoftwareAuthSession(request: AuthSessionRequest): Promise<string> {
  const serverUrl = new URL(request.url).origin;
  const api = createApiClient({ serverUrl, fetch });
  const { challenge } = await api.post('/auth/passkey/options');
  const assertion = await fetch(`${serverUrl}/dev/passkey/assertion`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: request.loginHint || devAccounts[0]?.email, challenge }),
  });
  if (!assertion.ok) throw parseErrorResponse(assertion.status, await assertion.text());
  return verifyAssertion(api, request, await assertion.json());
}
