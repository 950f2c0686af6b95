import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { requestPasskeyGrant } from '@/lib/auth/passkey';
import type { Hosting } from '@/lib/hosting';

import { useServices } from './services';
import { useSessionManager } from './session';

/** The hosting facts without a session. A signed-in screen reads them from the profile. */
export function usePublicHosting(): UseQueryResult<Hosting> {
  const { anonymousApi } = useSessionManager();
  return useQuery({
    queryKey: ['hosting'],
    queryFn: ({ signal }) => anonymousApi.get('/hosting', { signal }),
  });
}

/** Resolves with a challenge token if the account needs a second factor. */
export function usePasswordSignIn(): UseMutationResult<
  string | null,
  Error,
  Schemas['LoginRequest']
> {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (body) => {
      try {
        const tokens = await sessionManager.anonymousApi.post('/auth/login', { body });
        await sessionManager.startSession(tokens);
        return null;
      } catch (error) {
        if (!(error instanceof ApiError && error.details.challengeToken)) throw error;
        return error.details.challengeToken;
      }
    },
  });
}

/** The mutation takes a one-time code or a recovery code. */
export function useCodeSignIn(challengeToken: string): UseMutationResult<void, Error, string> {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (code) => {
      const body = { challengeToken, code };
      const tokens = await sessionManager.anonymousApi.post('/auth/2fa', { body });
      await sessionManager.startSession(tokens);
    },
  });
}

export function usePasskeySignIn(email: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      const body = await requestPasskeyGrant(services, email);
      if (!body) return;
      const tokens = await sessionManager.anonymousApi.post('/auth/passkey/exchange', { body });
      await sessionManager.startSession(tokens);
    },
  });
}
