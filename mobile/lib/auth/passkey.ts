import { AuthRequest } from 'expo-auth-session';

import type { Schemas } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services/types';

const REDIRECT_URI = 'kastl://auth';

/** Runs the server's passkey page with PKCE. Resolves with `null` if the user cancels. */
export async function requestPasskeyGrant(
  { serverUrl, openAuthSession }: Pick<Services, 'serverUrl' | 'openAuthSession'>,
  email: string,
): Promise<Schemas['AuthorizationGrant'] | null> {
  const request = new AuthRequest({
    clientId: 'kastl',
    redirectUri: REDIRECT_URI,
    extraParams: { lang: i18n.resolvedLanguage ?? 'en' },
  });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${serverUrl}/auth/passkey`,
  });
  const redirectUrl = await openAuthSession({ url, redirectUri: REDIRECT_URI, loginHint: email });
  if (redirectUrl === null) return null;

  const result = request.parseReturnUrl(redirectUrl);
  if (result.type === 'error' && result.error?.code === 'access_denied') return null;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    throw new Error('passkey redirect has no code, or its state does not match the request');
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}
