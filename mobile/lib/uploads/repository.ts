import { createStore } from 'zustand/vanilla';

import { isDone, isPending } from './states';
import type { UploadStorage } from './storage';
import type { Upload } from './types';

// Finished uploads outlast a restart, so that a chat draft can resolve its attachments.
const MAX_RESTORED_DONE_COUNT = 500;

export interface QueueState {
  /** By id, in the order of processing: the smallest file first. */
  uploads: ReadonlyMap<string, Upload>;
  /** When the queue last left the idle state. Uploads that finished earlier are not shown. */
  batchStartedAt: number;
}

function indexBySize(uploads: Upload[]): Map<string, Upload> {
  const sortedUploads = [...uploads].sort((left, right) => left.sizeBytes - right.sizeBytes);
  return new Map(sortedUploads.map((upload) => [upload.id, upload]));
}

/** The observable list of uploads. Changes are written through to `storage`. */
export class UploadRepository {
  readonly store = createStore<QueueState>(() => ({
    uploads: new Map(),
    batchStartedAt: Date.now(),
  }));

  constructor(private readonly storage: UploadStorage) {}

  getUpload(uploadId: string): Upload | undefined {
    return this.store.getState().uploads.get(uploadId);
  }

  listUploads(): Upload[] {
    return Array.from(this.store.getState().uploads.values());
  }

  filterIds(uploadIds: string[], predicate: (upload: Upload) => boolean): string[] {
    return uploadIds.filter((id) => {
      const upload = this.getUpload(id);
      return upload && predicate(upload);
    });
  }

  async restoreUploads(): Promise<void> {
    const restoredUploads = (await this.storage.loadUploads())
      .filter(({ id }) => !this.getUpload(id))
      .map((upload): Upload =>
        upload.state === 'uploading' ? { ...upload, state: 'queued' } : upload,
      );
    this.store.setState({ uploads: indexBySize([...restoredUploads, ...this.listUploads()]) });
    const outdatedUploads = restoredUploads
      .filter(isDone)
      .sort((left, right) => Number(right.finishedAt) - Number(left.finishedAt))
      .slice(MAX_RESTORED_DONE_COUNT);
    this.removeUploads(outdatedUploads.map(({ id }) => id));
  }

  addUploads(newUploads: Upload[]): void {
    const existingUploads = this.listUploads();
    if (!existingUploads.some(isPending)) this.store.setState({ batchStartedAt: Date.now() });
    this.commitChanges(
      indexBySize([...existingUploads, ...newUploads]),
      newUploads.map(({ id }) => id),
    );
  }

  updateUploads(uploadIds: string[], changes: Partial<Upload>): void {
    this.commitChanges(this.applyChanges(uploadIds, changes), uploadIds);
  }

  /** For changes that are too frequent to store. */
  updateInMemory(uploadId: string, changes: Partial<Upload>): void {
    this.store.setState({ uploads: this.applyChanges([uploadId], changes) });
  }

  removeUploads(uploadIds: string[]): void {
    const uploads = new Map(this.store.getState().uploads);
    uploadIds.forEach((id) => uploads.delete(id));
    this.commitChanges(uploads, uploadIds);
  }

  private applyChanges(uploadIds: string[], changes: Partial<Upload>): Map<string, Upload> {
    const uploads = new Map(this.store.getState().uploads);
    for (const id of uploadIds) {
      const upload = uploads.get(id);
      if (upload) uploads.set(id, { ...upload, ...changes });
    }
    return uploads;
  }

  private commitChanges(uploads: Map<string, Upload>, changedIds: string[]): void {
    changedIds.forEach((id) => this.storage.stageWrite(id, uploads.get(id) ?? null));
    void this.storage.flushWrites();
    this.store.setState({ uploads });
  }
}
