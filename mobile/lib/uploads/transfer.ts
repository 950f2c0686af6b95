import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { sumValues } from '@/lib/numbers';

import type { UploadContext } from './context';
import { type Part, uploadPart } from './parts';
import { ThroughputEstimator } from './throughput';
import type { Upload } from './types';

interface TransferOptions {
  signal: AbortSignal;
  onPartStored: () => void;
}

export function buildCreateRequest(upload: Upload): Schemas['CreateUploadRequest'] {
  const { id, folderId, name, sizeBytes, conflictStrategy } = upload;
  return { id, folderId, name, sizeBytes, conflictStrategy };
}

/** Returns the state of an existing upload, and starts an unknown or expired one. */
async function createUpload(
  { api, rootFolderId }: UploadContext,
  upload: Upload,
): Promise<Schemas['UploadResponse']> {
  const body = buildCreateRequest(upload);
  try {
    return await api.post('/uploads', { body });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    return api.post('/uploads', {
      body: { ...body, folderId: rootFolderId, conflictStrategy: 'rename' },
    });
  }
}

function sendMissingParts(
  context: UploadContext,
  upload: Upload,
  { partSizeBytes, receivedPartIndexes }: Schemas['UploadResponse'],
  { signal, onPartStored }: TransferOptions,
): Promise<void> {
  const { repository, partScheduler } = context;
  const { id, sizeBytes } = upload;
  const estimator = new ThroughputEstimator();
  const inFlightBytesByPart = new Map<number, number>();
  let storedBytes = sumValues(receivedPartIndexes.map((index) => getPart(index).length));

  function getPart(index: number): Part {
    const offset = index * partSizeBytes;
    return { index, offset, length: Math.min(partSizeBytes, sizeBytes - offset) };
  }

  function countSentBytes(): number {
    return storedBytes + sumValues([...inFlightBytesByPart.values()]);
  }

  async function sendPart(partIndex: number): Promise<void> {
    const onProgress = (inFlightBytes: number): void => {
      if (signal.aborted) return;
      inFlightBytesByPart.set(partIndex, inFlightBytes);
      const sentBytes = countSentBytes();
      const remainingSeconds = estimator.estimateRemainingSeconds(sizeBytes - sentBytes);
      repository.updateInMemory(id, { state: 'uploading', sentBytes, remainingSeconds });
    };
    const part = getPart(partIndex);
    try {
      onProgress(0);
      await uploadPart(context, upload, part, { signal, onProgress });
      storedBytes += part.length;
      onPartStored();
    } finally {
      inFlightBytesByPart.delete(partIndex);
      repository.updateUploads([id], { sentBytes: countSentBytes() });
    }
  }

  repository.updateInMemory(id, { sentBytes: storedBytes });
  const partCount = Math.ceil(sizeBytes / partSizeBytes);
  const partIndexes = Array.from({ length: partCount }, (_, index) => index).filter(
    (index) => !receivedPartIndexes.includes(index),
  );
  return partScheduler.sendParts({ fileSizeBytes: sizeBytes, partIndexes, sendPart, signal });
}

/**
 * Runs one attempt. `signal` aborts only parts: the server could process an aborted create
 * request after the request that cancels the upload, and would keep its quota reserved.
 */
export async function transferFile(
  context: UploadContext,
  upload: Upload,
  options: TransferOptions,
): Promise<Schemas['FileResponse']> {
  await sendMissingParts(context, upload, await createUpload(context, upload), options);
  return context.api.post('/uploads/{upload_id}/complete', { path: { upload_id: upload.id } });
}
