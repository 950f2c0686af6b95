import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { requestPasskeyGrant } from '@/lib/auth/passkey';
import { buildOfflineOptions } from '@/lib/cache/queryClient';

import { useServices } from './services';
import { useApi } from './session';

export type DeletionRequest = Schemas['DeletionRequestResponse'];

type Reauthentication = { method: 'password'; password: string } | { method: 'passkey' };

const DELETION_REQUEST_KEY = ['deletionRequest'];

export function useDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  const api = useApi();
  return useQuery({
    queryKey: DELETION_REQUEST_KEY,
    queryFn: ({ signal }) => api.get('/me/deletion-request', { signal }),
    ...buildOfflineOptions({ type: 'account_changed' }),
  });
}

/** Requests nothing if the user cancels the passkey prompt. */
export function useRequestDeletion(
  email: string,
): UseMutationResult<void, Error, Reauthentication> {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (reauthentication) => {
      const body =
        reauthentication.method === 'password'
          ? { password: reauthentication.password }
          : { passkey: await requestPasskeyGrant(services, email) };
      if (body.passkey === null) return;
      const request = await api.post('/me/deletion-request', { body });
      queryClient.setQueryData(DELETION_REQUEST_KEY, request);
    },
  });
}
