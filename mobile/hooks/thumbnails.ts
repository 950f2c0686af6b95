import { useQuery } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/cache/queryClient';

import { useApi } from './session';

const UNUSED_LIFETIME_MILLISECONDS = 30_000;
const MAX_ARGUMENT_COUNT = 8192;

// Each change in the account's query client rewrites the offline cache, which would slow scrolling.
const thumbnailClient = createQueryClient();
thumbnailClient.mount();

function encodeJpegDataUri(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Returns a data URI that exists only in memory. Scrolling past a file aborts its request. */
export function useThumbnailUri(fileId: string): string | undefined {
  const api = useApi();
  return useQuery(
    {
      queryKey: ['thumbnail', fileId],
      queryFn: async ({ signal }) => {
        const content = await api.get('/files/{file_id}/thumbnail', {
          path: { file_id: fileId },
          responseType: 'arraybuffer',
          signal,
        });
        return encodeJpegDataUri(new Uint8Array(content));
      },
      staleTime: Infinity,
      gcTime: UNUSED_LIFETIME_MILLISECONDS,
    },
    thumbnailClient,
  ).data;
}

export function clearThumbnails(): void {
  thumbnailClient.clear();
}
