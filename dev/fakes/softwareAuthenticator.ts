import { createApiClient } from '@/lib/api/client';
import { parseErrorResponse } from '@/lib/api/errors';
import type { AuthSessionRequest } from '@/lib/services/account/types';
import devAccounts from '@dev/accounts.json';

/**
 * Replaces the passkey page with the development server's software authenticator. It uses the
 * seeded passkey of `loginHint`, or that of the first account of accounts.json.
 */
export async function openSoftwareAuthSession({
  url,
  redirectUri,
  loginHint,
}: AuthSessionRequest): Promise<string> {
  const { origin: serverUrl, searchParams } = new URL(url);
  const api = createApiClient({ serverUrl, fetch });
  const { challenge } = await api.post('/auth/passkey/options');
  const assertion = await fetch(`${serverUrl}/dev/passkey/assertion`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: loginHint || devAccounts[0]?.email, challenge }),
  });
  if (!assertion.ok) throw parseErrorResponse(assertion.status, await assertion.text());

  const { redirectUrl } = await api.post('/auth/passkey/verify', {
    body: {
      credential: await assertion.json(),
      redirectUri,
      codeChallenge: String(searchParams.get('code_challenge')),
      state: String(searchParams.get('state')),
    },
  });
  return redirectUrl;
}
