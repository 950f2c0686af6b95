import { useNavigation } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { buildOfflineOptions, cursorPageOptions, flattenPages } from '@/lib/cache/queryClient';

import { showDialog } from './dialogs';
import { useApi } from './session';
import { showErrorToast, showToast } from './toasts';

export type Hub = Schemas['HubResponse'];
export type HubDetail = Schemas['HubDetailResponse'];

const HUBS_KEY = 'hubs';

export function useHubs(): UseInfiniteQueryResult<Hub[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [HUBS_KEY, 'list'],
    queryFn: ({ pageParam: cursor, signal }) => api.get('/hubs', { query: { cursor }, signal }),
    ...cursorPageOptions,
    select: flattenPages<Hub>,
    ...buildOfflineOptions({ type: 'hub_changed' }, { type: 'folder_changed' }),
  });
}

export function useHub(hubId: string | null | undefined): UseQueryResult<HubDetail> {
  const api = useApi();
  return useQuery({
    queryKey: [HUBS_KEY, 'detail', hubId],
    queryFn: hubId
      ? ({ signal }) => api.get('/hubs/{hub_id}', { path: { hub_id: hubId }, signal })
      : skipToken,
    ...buildOfflineOptions(
      { type: 'hub_changed', id: hubId ?? undefined },
      { type: 'trash_changed' },
    ),
  });
}

function useReloadHubs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [HUBS_KEY] });
}

/** The mutation takes a folder id. */
export function useCreateHub(): UseMutationResult<HubDetail, Error, string> {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const reloadHubs = useReloadHubs();
  return useMutation({
    mutationFn: (folderId) => api.post('/hubs', { body: { folderId } }),
    onSuccess: ({ id, name }) => {
      const action = {
        label: t('hubs.view'),
        onPress: () => navigation.navigate('HubDetail', { hubId: id }),
      };
      showToast({ message: t('hubs.created', { name }), action });
      return reloadHubs();
    },
    onError: (error) => {
      const count = error instanceof ApiError && error.details.excessPageCount;
      if (!count) return showErrorToast(error);
      void showDialog({
        title: t('hubs.tooLargeTitle'),
        message: t('hubs.tooLarge', { count }),
        confirmLabel: t('common.close'),
        cancelLabel: null,
      });
    },
  });
}

export function useRetryHub(hubId: string): UseMutationResult<HubDetail, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/hubs/{hub_id}/retry', { path: { hub_id: hubId } }),
    onSuccess: useReloadHubs(),
    onError: showErrorToast,
  });
}

export function useRemoveHub(hubId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const reloadHubs = useReloadHubs();
  return useMutation({
    mutationFn: () => api.delete('/hubs/{hub_id}', { path: { hub_id: hubId } }),
    onSuccess: () => void reloadHubs(),
    onError: showErrorToast,
  });
}
