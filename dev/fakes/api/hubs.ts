import type { Schemas } from '@/lib/api/types';

type HubDetail = Schemas['HubDetailResponse'];

export function buildHub(fields: Partial<HubDetail> = {}): HubDetail {
  const id = crypto.randomUUID();
  return {
    id,
    folderId: id,
    name: 'Contracts',
    state: 'ready',
    indexedFiles: 24,
    totalFiles: 24,
    skippedFileCount: 0,
    skippedFiles: [],
    pageCount: 412,
    failureReason: null,
    excessPageCount: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}
