import type { ApiClient } from '@/lib/api/client';
import type { LocalCopyStore, UploadServices } from '@/lib/services/uploads/types';

import type { BatchPlanner } from './batchPlanner';
import type { PartScheduler } from './partScheduler';
import type { UploadRepository } from './repository';
import type { UploadStorage } from './storage';
import type { Upload } from './types';

export interface QueueOptions {
  userId: string;
  rootFolderId: string;
  api: ApiClient;
  services: UploadServices;
  onUploaded: (upload: Pick<Upload, 'name' | 'folderId' | 'isRelocated'>) => void;
}

/** The dependencies of the queue's jobs. */
export interface UploadContext extends QueueOptions {
  storage: UploadStorage;
  repository: UploadRepository;
  localCopies: LocalCopyStore;
  partScheduler: PartScheduler;
  batchPlanner: BatchPlanner;
}
