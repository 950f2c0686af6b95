import type { ErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

/** A `cancelled` upload is hidden, and is removed once the server has released its quota. */
type UploadState =
  'preparing' | 'queued' | 'uploading' | 'paused' | 'failed' | 'done' | 'cancelled';

export type LocalErrorCode = 'copy_failed' | 'copy_changed';
export type UploadErrorCode = ErrorCode | LocalErrorCode;

export interface UploadTarget {
  folderId: string;
  /** Defaults to `fail`. */
  conflictStrategy?: Schemas['ConflictStrategy'];
}

/** The stored format. An incompatible change needs a new version in `storage.ts`. */
export interface StoredUpload extends UploadTarget {
  /** Also the id on the server, which makes every request idempotent. */
  id: string;
  name: string;
  sizeBytes: number;
  sentBytes: number;
  state: UploadState;
  /** The picked file, until the local copy exists. */
  sourceUri?: string;
  /** The modification time of the local copy, which detects a change between two parts. */
  copyModifiedAt?: number;
  /** Whether the server may have reserved quota. */
  hasReservation?: boolean;
  /** Why the upload failed, or why it waits for `retryAt`. */
  errorCode?: UploadErrorCode;
  fileId?: string;
  finishedAt?: number;
  /** Whether the file arrived in the root folder because its own was deleted. */
  isRelocated?: boolean;
}

export interface Upload extends StoredUpload {
  remainingSeconds?: number;
  retryAt?: number;
  /** Set by a batch that failed for this upload. */
  isExcludedFromBatches?: boolean;
}
