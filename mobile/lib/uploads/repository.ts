import { createStore } from 'zustand/vanilla';

import { isDone, isPending, isUnfinished } from './states';
import type { UploadStorage } from './storage';
import { summarizeUploads, type UploadSummary } from './summary';
import type { Upload } from './types';

// Finished uploads outlast a restart, so that a chat draft can resolve its attachments.
const MAX_RESTORED_DONE_COUNT = 500;
// Small files cause hundreds of changes a second. Rendering each one would delay the transfers.
const PUBLISH_DELAY_MILLISECONDS = 200;
// In a long queue, finished uploads move every visible row, so each update renders the whole list.
const LONG_QUEUE_PUBLISH_DELAY_MILLISECONDS = 1000;
const MIN_LONG_QUEUE_LENGTH = 20;

export interface QueueState {
  /** By id, in the order of processing: the smallest file first. */
  uploads: ReadonlyMap<string, Upload>;
  /** The unfinished uploads, and those that finished since the queue was last idle. */
  summaryUploads: Upload[];
  /** The summary of `summaryUploads`. */
  summary: UploadSummary;
}

/** The list of uploads. A change goes to `storage` at once, and to `store` in a batch. */
export class UploadRepository {
  private uploads = new Map<string, Upload>();
  private summaryStartedAt = Date.now();
  private publishTimer?: ReturnType<typeof setTimeout>;
  readonly store = createStore(() => this.createSnapshot());

  constructor(private readonly storage: UploadStorage) {}

  getUpload(uploadId: string): Upload | undefined {
    return this.uploads.get(uploadId);
  }

  listUploads(): Upload[] {
    return Array.from(this.uploads.values());
  }

  filterIds(uploadIds: string[], predicate: (upload: Upload) => boolean): string[] {
    return uploadIds.filter((id) => {
      const upload = this.uploads.get(id);
      return upload && predicate(upload);
    });
  }

  async restoreUploads(): Promise<void> {
    const restoredUploads = (await this.storage.loadUploads())
      .filter(({ id }) => !this.uploads.has(id))
      .map((upload): Upload =>
        upload.state === 'uploading' ? { ...upload, state: 'queued' } : upload,
      );
    this.insertUploads(restoredUploads);
    restoredUploads
      .filter(isDone)
      .sort((left, right) => Number(right.finishedAt) - Number(left.finishedAt))
      .slice(MAX_RESTORED_DONE_COUNT)
      .forEach(({ id }) => this.removeUpload(id));
    this.publishChanges();
  }

  addUploads(newUploads: Upload[]): void {
    if (!this.listUploads().some(isPending)) this.summaryStartedAt = Date.now();
    this.insertUploads(newUploads);
    this.storeUploads(newUploads.map(({ id }) => id));
    this.publishChanges();
  }

  updateUploads(uploadIds: string[], changes: Partial<Upload>): void {
    uploadIds.forEach((id) => this.updateInMemory(id, changes));
    this.storeUploads(uploadIds);
  }

  /** For changes that are too frequent to store. */
  updateInMemory(uploadId: string, changes: Partial<Upload>): void {
    const upload = this.uploads.get(uploadId);
    if (upload) this.uploads.set(uploadId, { ...upload, ...changes });
    this.schedulePublish();
  }

  removeUpload(uploadId: string): void {
    this.uploads.delete(uploadId);
    this.storeUploads([uploadId]);
    this.schedulePublish();
  }

  /** Updates `store` without the delay, as the response to a user's action. */
  publishChanges(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.store.setState(this.createSnapshot());
  }

  private schedulePublish(): void {
    const isLongQueue = this.store.getState().summary.activeCount >= MIN_LONG_QUEUE_LENGTH;
    const delay = isLongQueue ? LONG_QUEUE_PUBLISH_DELAY_MILLISECONDS : PUBLISH_DELAY_MILLISECONDS;
    this.publishTimer ??= setTimeout(() => this.publishChanges(), delay);
  }

  private createSnapshot(): QueueState {
    const summaryUploads = this.listUploads().filter(
      (upload) => isUnfinished(upload) || (upload.finishedAt ?? 0) >= this.summaryStartedAt,
    );
    return {
      uploads: new Map(this.uploads),
      summaryUploads,
      summary: summarizeUploads(summaryUploads),
    };
  }

  private insertUploads(newUploads: Upload[]): void {
    const sortedUploads = [...this.listUploads(), ...newUploads].sort(
      (left, right) => left.sizeBytes - right.sizeBytes,
    );
    this.uploads = new Map(sortedUploads.map((upload) => [upload.id, upload]));
  }

  private storeUploads(uploadIds: string[]): void {
    uploadIds.forEach((id) => this.storage.stageWrite(id, this.uploads.get(id) ?? null));
    void this.storage.flushWrites();
  }
}
