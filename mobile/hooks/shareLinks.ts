import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';
import { cursorPageOptions, flattenPages } from '@/lib/cache/queryClient';

import { useApi } from './session';
import { showErrorToast, showToast } from './toasts';

export type ShareLink = Schemas['ShareLinkResponse'];
export type ShareLinkRequest = Required<Schemas['CreateShareLinkRequest']>;

const SHARE_LINKS_KEY = 'shareLinks';

/** The active links of one target, or all of them. Their URLs are secrets and are not persisted. */
export function useShareLinks(
  target?: Pick<ShareLink, 'targetType' | 'targetId'>,
): UseInfiniteQueryResult<ShareLink[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [SHARE_LINKS_KEY, target],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/share-links', { query: { ...target, cursor }, signal }),
    ...cursorPageOptions,
    select: flattenPages<ShareLink>,
    meta: {
      invalidatedBy: [
        { type: 'share_link_changed' },
        { type: 'trash_changed' },
        { type: 'chat_changed' },
      ],
    },
  });
}

export function useCreateShareLink(): UseMutationResult<ShareLink, Error, ShareLinkRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post('/share-links', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [SHARE_LINKS_KEY] }),
  });
}

export function useRevokeShareLink(linkId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/share-links/{link_id}', { path: { link_id: linkId } }),
    onSuccess: () => {
      showToast({ message: t('sharing.revoked') });
      return queryClient.invalidateQueries({ queryKey: [SHARE_LINKS_KEY] });
    },
    onError: showErrorToast,
  });
}
