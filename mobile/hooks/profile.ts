import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { buildOfflineOptions } from '@/lib/cache/queryClient';

import { useApi } from './session';
import { showErrorToast } from './toasts';

export type Profile = Schemas['UserResponse'];
export type StorageUsage = Schemas['StorageUsageResponse'];

const PROFILE_KEY = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    // Passkeys and 2FA change in the browser, while the app is in the background.
    refetchOnWindowFocus: 'always',
    ...buildOfflineOptions({ type: 'account_changed' }),
  });
}

export function useUpdateProfile(): UseMutationResult<
  Profile,
  Error,
  Schemas['UpdateProfileRequest']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.patch('/me', { body }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
    onError: showErrorToast,
    scope: { id: 'profile' },
  });
}

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const api = useApi();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: ({ signal }) => api.get('/storage', { signal }),
    ...buildOfflineOptions(
      { type: 'account_changed' },
      { type: 'trash_changed' },
      { type: 'file_changed' },
    ),
  });
}
