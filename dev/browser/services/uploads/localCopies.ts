import { clear, createStore, del, get, set } from 'idb-keyval';

import type { LocalCopyStore } from '@/lib/services/uploads/types';

import { pickedFiles } from './pickers';

/** Keeps the copies in IndexedDB, so that uploads resume after a reload. */
export function openLocalCopies(userId: string): LocalCopyStore {
  const store = createStore(`kastl.uploads.${userId}`, 'copies');
  const findCopy = (uploadId: string): Promise<File | undefined> => get(uploadId, store);
  const saveCopy = (uploadId: string, content: BlobPart): Promise<void> =>
    set(uploadId, new File([content], uploadId, { lastModified: Date.now() }), store);

  return {
    importFile: async (uploadId, sourceUri) => {
      const source = pickedFiles.get(sourceUri);
      if (!source) throw new Error(`sourceUri=${sourceUri} does not exist`);
      await saveCopy(uploadId, source);
      pickedFiles.delete(sourceUri);
    },
    writeBytes: (uploadId, bytes) => saveCopy(uploadId, bytes.slice()),
    getInfo: async (uploadId) => {
      const copy = await findCopy(uploadId);
      return copy ? { sizeBytes: copy.size, modifiedAt: copy.lastModified } : null;
    },
    readRange: async (uploadId, offset, length) => {
      const copy = await findCopy(uploadId);
      if (!copy) throw new Error(`copy of uploadId=${uploadId} does not exist`);
      return new Uint8Array(await copy.slice(offset, offset + length).arrayBuffer());
    },
    deleteCopy: (uploadId) => del(uploadId, store),
    deleteAllCopies: () => clear(store),
  };
}
