import axios from 'axios';

import type { PartRequest, PartResponse, UploadServices } from '@/lib/services/uploads/types';

import { openLocalCopies } from './localCopies';
import { browserFilePicker } from './pickers';

async function sendPart({ url, bytes, onProgress, ...config }: PartRequest): Promise<PartResponse> {
  const { status, data } = await axios.put<string>(url, new Blob([bytes]), {
    ...config,
    // `fetch` reports no upload progress.
    adapter: 'xhr',
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
  return { status, body: data };
}

function acquireWakeLock(): () => void {
  // A hidden or headless page is refused the lock.
  const request = navigator.wakeLock.request().catch(() => null);
  return () => void request.then((lock) => lock?.release());
}

export function createBrowserUploadServices(): UploadServices {
  return {
    ...browserFilePicker,
    openLocalCopies,
    generateUploadId: () => crypto.randomUUID(),
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    sendPart,
    acquireWakeLock,
  };
}
