import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { buildOfflineOptions } from '@/lib/cache/queryClient';

import { useApi } from './session';

export type Profile = Schemas['UserResponse'];

export const PROFILE_KEY = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    ...buildOfflineOptions({ type: 'account_changed' }),
  });
}
