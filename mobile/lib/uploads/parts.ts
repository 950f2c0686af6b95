import { createNetworkError, parseErrorResponse } from '@/lib/api/errors';
import type { PartRequest, PartResponse } from '@/lib/services/uploads/types';

import type { UploadContext } from './context';
import { LocalCopyError } from './errors';
import type { Upload } from './types';

const STALL_TIMEOUT_MILLISECONDS = 60_000;

export interface Part {
  index: number;
  offset: number;
  length: number;
}

/** Verifies the copy after the read, so that no part of a changed file is sent. */
export async function readPart(
  { localCopies }: UploadContext,
  { id, sizeBytes, copyModifiedAt }: Upload,
  part: Part,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await localCopies.readRange(id, part.offset, part.length).catch(() => null);
  const info = await localCopies.getInfo(id);
  if (info?.sizeBytes !== sizeBytes || info.modifiedAt !== copyModifiedAt) {
    throw new LocalCopyError('copy_changed', `copy of uploadId=${id} is changed or missing`);
  }
  if (bytes?.length !== part.length) {
    throw new LocalCopyError(
      'copy_failed',
      `partIndex=${part.index} of uploadId=${id} is unreadable`,
    );
  }
  return bytes;
}

/** A slow transfer can take any time. Only one without progress times out. */
async function sendWithStallTimeout(
  { services }: UploadContext,
  { signal, onProgress, ...request }: PartRequest,
): Promise<PartResponse> {
  if (signal.aborted) throw createNetworkError('aborted');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MILLISECONDS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await services.sendPart({
      ...request,
      signal: controller.signal,
      onProgress: (sentBytes) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MILLISECONDS);
        onProgress(sentBytes);
      },
    });
  } catch (error) {
    throw createNetworkError(error);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}

type SendOptions = Pick<PartRequest, 'signal' | 'onProgress'>;

export async function sendBytes(
  context: UploadContext,
  url: string,
  bytes: Uint8Array<ArrayBuffer>,
  options: SendOptions,
): Promise<void> {
  const digest = new Uint8Array(await context.services.computeSha256(bytes));
  const startedAt = Date.now();
  await context.api.authorizeRequest(async (authorizationHeaders) => {
    const headers = {
      ...authorizationHeaders,
      'Content-Type': 'application/octet-stream',
      'Content-Digest': `sha-256=:${btoa(String.fromCharCode(...digest))}:`,
    };
    const response = await sendWithStallTimeout(context, { url, headers, bytes, ...options });
    if (response.status >= 300) throw parseErrorResponse(response.status, response.body);
  });
  context.batchPlanner.recordTransfer(bytes.length, Date.now() - startedAt);
}

export async function uploadPart(
  context: UploadContext,
  upload: Upload,
  part: Part,
  options: SendOptions,
): Promise<void> {
  const url = context.api.buildUrl('/uploads/{upload_id}/parts/{part_index}', {
    path: { upload_id: upload.id, part_index: part.index },
  });
  await sendBytes(context, url, await readPart(context, upload, part), options);
}
