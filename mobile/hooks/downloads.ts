import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/lib/i18n';
import type { DownloadRequest } from '@/lib/services/viewer/types';

import { useServices } from './services';
import { useApi } from './session';
import { showErrorToast } from './toasts';

const PREVIEW_KEY = 'preview';

interface DownloadSource {
  url: string;
  fileName: string;
  mimeType: string;
}

function useDownloadFile(): (request: Omit<DownloadRequest, 'headers'>) => Promise<string> {
  const api = useApi();
  const { downloadFile } = useServices();
  return (request) =>
    api.authorizeRequest((headers) =>
      downloadFile({ ...request, headers: { ...headers, 'Accept-Language': i18n.language } }),
    );
}

/** Downloads a preview. `query.data` is the URI of the local copy. */
export function usePreviewDownload(
  url: string,
  fileName: string,
): { query: UseQueryResult<string>; progress: number } {
  const downloadFile = useDownloadFile();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [PREVIEW_KEY, url, fileName],
    queryFn: ({ signal }) => downloadFile({ url, fileName, signal, onProgress: setProgress }),
    staleTime: Infinity,
  });
  return { query, progress };
}

type ShareDownload = UseMutationResult<void, Error, DownloadSource> & {
  progress: number;
  cancelDownload: () => void;
};

/** Downloads a file and passes it to the system share sheet. Unmounting cancels the download. */
export function useShareDownload(): ShareDownload {
  const downloadFile = useDownloadFile();
  const { shareFile } = useServices();
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({ url, fileName, mimeType }: DownloadSource) => {
      controller.current = new AbortController();
      setProgress(0);
      const { signal } = controller.current;
      await shareFile(
        await downloadFile({ url, fileName, signal, onProgress: setProgress }),
        mimeType,
      );
    },
    onError: (error) => {
      if (!controller.current?.signal.aborted) showErrorToast(error);
    },
  });
  return { ...mutation, progress, cancelDownload: () => controller.current?.abort() };
}

/** Deletes a preview when its query expires, and every download at the session's start and end. */
export function useDownloadCleanup(): void {
  const { deleteDownload, deleteAllDownloads } = useServices();
  const queryCache = useQueryClient().getQueryCache();

  useEffect(() => {
    deleteAllDownloads();
    return deleteAllDownloads;
  }, [deleteAllDownloads]);

  useEffect(
    () =>
      queryCache.subscribe(({ type, query: { queryKey, state } }) => {
        if (type === 'removed' && queryKey[0] === PREVIEW_KEY && state.data)
          deleteDownload(state.data);
      }),
    [queryCache, deleteDownload],
  );
}
