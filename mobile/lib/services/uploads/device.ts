import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deleteIfExists } from '@/lib/services/files';

import { discardPickedFile, openLocalCopies } from './localCopies';
import { pickDocuments, pickPhotos } from './pickers';
import type { PartRequest, PartResponse, UploadServices } from './types';

const PART_DIRECTORY_NAME = 'upload-parts';
const WAKE_LOCK_TAG = 'uploads';

/** Only a native upload task reports progress, and it sends a whole file, so the part becomes one. */
async function sendPart({
  url,
  headers,
  bytes,
  signal,
  onProgress,
}: PartRequest): Promise<PartResponse> {
  const partFile = new File(Paths.cache, PART_DIRECTORY_NAME, randomUUID());
  try {
    partFile.create({ intermediates: true });
    partFile.write(bytes);
    return await partFile.upload(url, {
      httpMethod: 'PUT',
      headers,
      // An iOS background session waits for an unreachable server instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
  } finally {
    deleteIfExists(partFile);
  }
}

function acquireWakeLock(): () => void {
  // Both calls reject on Android while the app has no activity, and thus no screen to keep on.
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}

export function createDeviceUploadServices(): UploadServices {
  // Removes the parts that were in flight when the app was last killed.
  deleteIfExists(new Directory(Paths.cache, PART_DIRECTORY_NAME));
  return {
    pickDocuments,
    pickPhotos,
    discardPickedFile,
    openLocalCopies,
    generateUploadId: randomUUID,
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    sendPart,
    acquireWakeLock,
  };
}
