import type { Schemas } from '@/lib/api/types';
import { sumValues } from '@/lib/numbers';

import type { UploadContext } from './context';
import { readPart, sendBytes } from './parts';
import { buildCreateRequest } from './transfer';
import type { Upload } from './types';

// The server's limits for one batch.
const MAX_BATCH_COUNT = 100;
const MAX_BATCH_SIZE_BYTES = 8 * 1024 ** 2;

export type UploadGroup = [Upload, ...Upload[]];

function sumSizes(uploads: Upload[]): number {
  return sumValues(uploads.map(({ sizeBytes }) => sizeBytes));
}

function canJoinGroup(group: UploadGroup, upload: Upload): boolean {
  return (
    !group[0].hasReservation &&
    !upload.hasReservation &&
    group.length < MAX_BATCH_COUNT &&
    sumSizes(group) + upload.sizeBytes <= MAX_BATCH_SIZE_BYTES
  );
}

/**
 * Returns the first `maxGroupCount` groups. If there are more `uploads` than that, adjacent ones
 * that have not started and fit in one batch share a group.
 */
export function groupUploads(uploads: Upload[], maxGroupCount: number): UploadGroup[] {
  if (uploads.length <= maxGroupCount) return uploads.map((upload) => [upload]);
  const groups: UploadGroup[] = [];
  for (const upload of uploads) {
    const lastGroup = groups.at(-1);
    if (lastGroup && canJoinGroup(lastGroup, upload)) lastGroup.push(upload);
    else if (groups.length < maxGroupCount) groups.push([upload]);
    else break;
  }
  return groups;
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
  signal: AbortSignal,
): Promise<Schemas['CompleteUploadsResponse']['filesByUploadId']> {
  const { api, partScheduler } = context;
  const { items } = await api.post('/upload-batches', {
    body: { uploads: uploads.map(buildCreateRequest) },
  });
  const ids = items.map(({ id }) => id);
  if (ids.length === 0) return {};
  const acceptedUploads = uploads.filter(({ id }) => ids.includes(id));
  await partScheduler.sendParts({
    fileSizeBytes: uploads[0].sizeBytes,
    partIndexes: [0],
    sendPart: () => sendContents(context, acceptedUploads, signal),
    signal,
  });
  return (await api.post('/upload-batches/complete', { body: { ids } })).filesByUploadId;
}
