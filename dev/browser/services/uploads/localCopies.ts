import { clear, createStore, del, get, set } from 'idb-keyval';

import type { LocalCopyStore } from '@/lib/services/uploads/types';

import { pickedFiles } from './pickers';

/** Keeps the copies in IndexedDB, so that uploads resume after a reload. */
export function openLocalCopies(userId: string): LocalCopyStore {
  const store = createStore(`kastl.uploads.${userId}`, 'copies');
  const findCopy = (copyId: string): Promise<File | undefined> => get(copyId, store);
  const saveCopy = (copyId: string, content: BlobPart): Promise<void> =>
    set(copyId, new File([content], copyId, { lastModified: Date.now() }), store);

  return {
    importFile: async (copyId, sourceUri) => {
      const source = pickedFiles.get(sourceUri);
      if (!source) throw new Error(`sourceUri=${sourceUri} does not exist`);
      await saveCopy(copyId, source);
      pickedFiles.delete(sourceUri);
    },
    writeBytes: (copyId, bytes) => saveCopy(copyId, bytes.slice()),
    getInfo: async (copyId) => {
      const copy = await findCopy(copyId);
      return copy ? { sizeBytes: copy.size, modifiedAt: copy.lastModified } : null;
    },
    readRange: async (copyId, offset, length) => {
      const copy = await findCopy(copyId);
      if (!copy) throw new Error(`copyId=${copyId} does not exist`);
      return new Uint8Array(await copy.slice(offset, offset + length).arrayBuffer());
    },
    deleteCopy: (copyId) => del(copyId, store),
    deleteAllCopies: () => clear(store),
  };
}
