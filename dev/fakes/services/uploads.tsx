import { createHash, randomUUID } from 'node:crypto';

import mime from 'mime';

import type { LocalCopyStore, PickedFile, UploadServices } from '@/lib/services/uploads/types';

interface FakeFile extends Partial<Omit<PickedFile, 'uri'>> {
  name: string;
  content: Uint8Array;
}

interface FakeCopy {
  userId: string;
  content: Uint8Array;
  modifiedAt: number;
}

export interface FakeUploadServices extends UploadServices {
  /** Sets and returns the result of the next pick, by either picker. */
  setPickedFiles: (files: FakeFile[]) => PickedFile[];
  /** The pickers' temporary files by URI. Clearing it simulates a purge by the system. */
  pickerCache: Map<string, Uint8Array>;
  /** By the id of the upload or the scan page. */
  localCopies: Map<string, FakeCopy>;
  hasWakeLock: () => boolean;
}

function createLocalCopyStore(
  userId: string,
  { pickerCache, localCopies }: Pick<FakeUploadServices, 'pickerCache' | 'localCopies'>,
): LocalCopyStore {
  const writeBytes = async (copyId: string, content: Uint8Array): Promise<void> =>
    void localCopies.set(copyId, { userId, content, modifiedAt: Date.now() });
  return {
    writeBytes,
    importFile: async (copyId, sourceUri) => {
      const content = pickerCache.get(sourceUri);
      if (!content) throw new Error(`sourceUri=${sourceUri} does not exist`);
      pickerCache.delete(sourceUri);
      await writeBytes(copyId, content);
    },
    getInfo: async (copyId) => {
      const copy = localCopies.get(copyId);
      return copy ? { sizeBytes: copy.content.length, modifiedAt: copy.modifiedAt } : null;
    },
    readRange: async (copyId, offset, length) => {
      const copy = localCopies.get(copyId);
      if (!copy) throw new Error(`copyId=${copyId} does not exist`);
      return new Uint8Array(copy.content.subarray(offset, offset + length));
    },
    deleteCopy: async (copyId) => void localCopies.delete(copyId),
    deleteAllCopies: async () => {
      for (const [copyId, copy] of localCopies) {
        if (copy.userId === userId) localCopies.delete(copyId);
      }
    },
  };
}

export function createFakeUploadServices(fetch: typeof globalThis.fetch): FakeUploadServices {
  const pickerCache = new Map<string, Uint8Array>();
  const localCopies = new Map<string, FakeCopy>();
  let nextPick: PickedFile[] = [];
  let wakeLockCount = 0;
  const pickFiles = async (): Promise<PickedFile[]> => nextPick.splice(0);
  return {
    pickerCache,
    localCopies,
    hasWakeLock: () => wakeLockCount > 0,
    setPickedFiles: (files) => {
      nextPick = files.map(({ content, ...fields }) => {
        const uri = `file:///cache/${randomUUID()}`;
        pickerCache.set(uri, content);
        const mimeType = mime.getType(fields.name) ?? 'application/octet-stream';
        return { uri, mimeType, sizeBytes: content.length, ...fields };
      });
      return [...nextPick];
    },
    pickDocuments: pickFiles,
    pickPhotos: pickFiles,
    discardPickedFile: async (uri) => void pickerCache.delete(uri),
    openLocalCopies: (userId) => createLocalCopyStore(userId, { pickerCache, localCopies }),
    generateUploadId: randomUUID,
    computeSha256: async (bytes) =>
      new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    sendPart: async ({ url, headers, bytes, signal, onProgress }) => {
      onProgress(Math.floor(bytes.length / 2));
      const response = await fetch(url, { method: 'PUT', headers, body: bytes.buffer, signal });
      return { status: response.status, body: await response.text() };
    },
    acquireWakeLock: () => {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
  };
}
