import type { Schemas } from '@/lib/api/types';

import { sumSizes, type UploadGroup } from './batchPlanner';
import type { UploadContext } from './context';
import { readPart, sendBytes } from './parts';
import { buildCreateRequest } from './transfer';
import type { Upload } from './types';

interface BatchOptions {
  signal: AbortSignal;
  onRefused: (failure: Schemas['ItemFailure']) => void;
}

async function readContents(
  context: UploadContext,
  uploads: Upload[],
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(sumSizes(uploads));
  let offset = 0;
  for (const upload of uploads) {
    const part = { index: 0, offset: 0, length: upload.sizeBytes };
    bytes.set(await readPart(context, upload, part), offset);
    offset += upload.sizeBytes;
  }
  return bytes;
}

function reportProgress({ repository }: UploadContext, uploads: Upload[], sentBytes: number): void {
  let remainingBytes = sentBytes;
  for (const { id, sizeBytes } of uploads) {
    const ownBytes = Math.min(sizeBytes, remainingBytes);
    repository.updateInMemory(id, { state: 'uploading', sentBytes: ownBytes });
    remainingBytes -= ownBytes;
  }
}

async function sendContents(
  context: UploadContext,
  uploads: Upload[],
  signal: AbortSignal,
): Promise<void> {
  const onProgress = (sentBytes: number): void => {
    if (!signal.aborted) reportProgress(context, uploads, sentBytes);
  };
  const uploadIds = uploads.map(({ id }) => id);
  const url = context.api.buildUrl('/upload-batches/parts', { query: { uploadIds } });
  try {
    onProgress(0);
    await sendBytes(context, url, await readContents(context, uploads), { signal, onProgress });
  } catch (error) {
    context.repository.updateUploads(uploadIds, { sentBytes: 0 });
    throw error;
  }
}

/** Like `transferFile`, in three requests for all `uploads`. The result omits refused uploads. */
export async function transferBatch(
  context: UploadContext,
  uploads: UploadGroup,
  { signal, onRefused }: BatchOptions,
): Promise<Schemas['CompleteUploadsResponse']['filesByUploadId']> {
  const { api, partScheduler } = context;
  const creation = await api.post('/upload-batches', {
    body: { uploads: uploads.map(buildCreateRequest) },
  });
  creation.failures.forEach(onRefused);
  if (creation.items.length === 0) return {};

  const unsentUploads = uploads.filter(({ id }) =>
    creation.items.some((state) => state.id === id && state.receivedPartIndexes.length === 0),
  );
  await partScheduler.sendParts({
    fileSizeBytes: uploads[0].sizeBytes,
    partIndexes: unsentUploads.length > 0 ? [0] : [],
    sendPart: () => sendContents(context, unsentUploads, signal),
    signal,
  });

  const ids = creation.items.map(({ id }) => id);
  const completion = await api.post('/upload-batches/complete', { body: { ids } });
  completion.failures.forEach(onRefused);
  return completion.filesByUploadId;
}
