import type { PickedFile } from '@/lib/services/uploads/types';

import { BatchPlanner } from './batchPlanner';
import type { QueueOptions, UploadContext } from './context';
import {
  deleteLocalFiles,
  inspectLocalCopy,
  type Job,
  runBatchJob,
  runCleanupJob,
  runImportJob,
  runTransferJob,
} from './jobs';
import { PartScheduler } from './partScheduler';
import { UploadRepository } from './repository';
import {
  hasNameConflict,
  isActive,
  isCancelled,
  isFailed,
  isPaused,
  isTransferable,
  isUnfinished,
  isWaitingForRetry,
  needsImport,
} from './states';
import { UploadStorage } from './storage';
import type { Upload, UploadTarget } from './types';

const MAX_FILE_SIZE_BYTES = 5 * 1024 ** 3;
const MAX_IMPORT_COUNT = 2;
// Exceeds the parts in flight, so that create and complete requests overlap with other files' parts.
const MAX_TRANSFER_COUNT = 6;
const MAX_CLEANUP_REQUEST_COUNT = 4;
// A document provider can report a name that the server refuses.
const FORBIDDEN_CHARACTER_PATTERN = /[/\x00-\x1f\x7f]/g;

/** One account's persistent upload queue. Each upload runs at most one job at a time. */
export class UploadQueue {
  readonly repository: UploadRepository;
  private readonly context: UploadContext;
  private readonly jobs = new Map<string, { controller: AbortController; result: Promise<void> }>();
  private isRunning = false;
  private isOnline = true;

  constructor(options: QueueOptions) {
    const storage = new UploadStorage(options.userId);
    this.repository = new UploadRepository(storage);
    this.context = {
      ...options,
      storage,
      repository: this.repository,
      localCopies: options.services.openLocalCopies(options.userId),
      partScheduler: new PartScheduler(),
      batchPlanner: new BatchPlanner(),
    };
  }

  async startQueue(): Promise<void> {
    this.isRunning = true;
    await this.repository.restoreUploads();
    this.scheduleJobs();
  }

  /** Keeps the stored uploads and their local copies. */
  stopQueue(): void {
    this.isRunning = false;
    this.abortJobs([...this.jobs.keys()]);
  }

  async deleteQueue(): Promise<void> {
    this.stopQueue();
    const uploads = this.repository.listUploads().filter(isUnfinished);
    const jobResults = [...this.jobs.values()].map((job) => job.result);
    await Promise.all([
      this.context.storage.deleteUploads(),
      this.context.localCopies.deleteAllCopies(),
      ...jobResults,
    ]);
    // Covers picked files, and the copy of an import that was still running.
    await Promise.all(uploads.map((upload) => deleteLocalFiles(this.context, upload)));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    // The next connection can be a slower one.
    this.context.batchPlanner.resetSize();
    if (isOnline) this.skipBackoff();
    else this.abortJobs([...this.jobs.keys()]);
  }

  /** Retries at once. Defaults to every upload that waits for a retry. */
  skipBackoff(uploadIds = [...this.jobs.keys()]): void {
    this.abortJobs(this.repository.filterIds(uploadIds, isWaitingForRetry));
    this.scheduleJobs();
  }

  /** Returns the upload ids in the order of `files`. */
  enqueueFiles(files: PickedFile[], target: UploadTarget): string[] {
    const uploads = files.map(({ uri, name, sizeBytes }): Upload => {
      const upload = { ...this.buildUpload(name, sizeBytes, target), sourceUri: uri };
      return sizeBytes > MAX_FILE_SIZE_BYTES
        ? { ...upload, state: 'failed', errorCode: 'file_too_large' }
        : { ...upload, state: 'preparing' };
    });
    this.repository.addUploads(uploads);
    this.scheduleJobs();
    return uploads.map(({ id }) => id);
  }

  /** Resolves with the upload id once the upload would survive an app kill. */
  async enqueueBytes(
    { name, bytes }: { name: string; bytes: Uint8Array },
    target: UploadTarget,
  ): Promise<string> {
    const { localCopies, storage } = this.context;
    const upload = this.buildUpload(name, bytes.length, target);
    try {
      await localCopies.writeBytes(upload.id, bytes);
      const copyFields = await inspectLocalCopy(this.context, upload.id);
      this.repository.addUploads([{ ...upload, ...copyFields }]);
      await storage.flushWrites();
    } catch (error) {
      this.cancelUploads([upload.id]);
      await deleteLocalFiles(this.context, upload);
      throw error;
    }
    this.scheduleJobs();
    return upload.id;
  }

  pauseUploads(uploadIds: string[]): void {
    this.interruptUploads(this.repository.filterIds(uploadIds, isActive), 'paused');
  }

  cancelUploads(uploadIds: string[]): void {
    const cancelledIds = this.repository.filterIds(uploadIds, isUnfinished);
    this.interruptUploads(cancelledIds, 'cancelled');
    // The cleanup job of a started upload can wait until the server is reachable.
    for (const id of cancelledIds) {
      const upload = this.repository.getUpload(id);
      if (upload?.hasReservation) void deleteLocalFiles(this.context, upload);
    }
  }

  /** Continues paused uploads, and retries failed or waiting ones. */
  resumeUploads(uploadIds: string[]): void {
    const { repository } = this;
    const stoppedIds = repository.filterIds(
      uploadIds,
      (upload) => isPaused(upload) || isFailed(upload),
    );
    repository.updateUploads(stoppedIds, { state: 'queued', errorCode: undefined });
    repository.updateUploads(repository.filterIds(stoppedIds, needsImport), { state: 'preparing' });
    repository.publishChanges();
    this.skipBackoff(uploadIds);
  }

  /** "Keep both": retries name conflicts and lets the server add a number to each name. */
  resolveNameConflicts(uploadIds: string[]): void {
    const conflictIds = this.repository.filterIds(uploadIds, hasNameConflict);
    this.repository.updateUploads(conflictIds, { conflictStrategy: 'rename' });
    this.resumeUploads(conflictIds);
  }

  private buildUpload(name: string, sizeBytes: number, target: UploadTarget): Upload {
    return {
      ...target,
      id: this.context.services.generateUploadId(),
      name: name.replace(FORBIDDEN_CHARACTER_PATTERN, '-'),
      sizeBytes,
      sentBytes: 0,
      state: 'queued',
    };
  }

  private interruptUploads(uploadIds: string[], state: 'paused' | 'cancelled'): void {
    this.repository.updateUploads(uploadIds, { state });
    this.repository.publishChanges();
    this.abortJobs(uploadIds);
    this.scheduleJobs();
  }

  /** An aborted job starts again if its upload is still due. */
  private abortJobs(uploadIds: string[]): void {
    uploadIds.forEach((id) => this.jobs.get(id)?.controller.abort());
  }

  private scheduleJobs(): void {
    if (!this.isRunning) return;
    const uploads = this.repository.listUploads();
    this.startCleanupJobs(uploads.filter(isCancelled));
    this.startJobs(runImportJob, uploads.filter(needsImport).slice(0, MAX_IMPORT_COUNT));
    if (!this.isOnline) return;
    // An upload keeps its slot during backoff, so a long queue does not flood a failing server.
    const { batchPlanner } = this.context;
    const groups = batchPlanner.groupUploads(
      uploads.filter(isTransferable),
      MAX_TRANSFER_COUNT,
      this.jobs,
    );
    for (const group of groups) {
      if (group.length === 1) this.startJobs(runTransferJob, group);
      else this.startSharedJob(group, (signal) => runBatchJob(this.context, group, signal));
    }
  }

  /** The largest reservations are released first, and few at a time. */
  private startCleanupJobs(uploads: Upload[]): void {
    const localUploads = uploads.filter(({ hasReservation }) => !hasReservation);
    const reservedUploads = uploads.filter(({ hasReservation }) => hasReservation);
    this.startJobs(runCleanupJob, localUploads);
    this.startJobs(runCleanupJob, reservedUploads.slice(-MAX_CLEANUP_REQUEST_COUNT));
  }

  private startJobs(runJob: Job, uploads: Upload[]): void {
    for (const upload of uploads) {
      this.startSharedJob([upload], (signal) => runJob(this.context, upload, signal));
    }
  }

  /** Aborting any of `uploads` aborts the job for all of them. */
  private startSharedJob(uploads: Upload[], runJob: (signal: AbortSignal) => Promise<void>): void {
    if (uploads.some(({ id }) => this.jobs.has(id))) return;
    const controller = new AbortController();
    const result = runJob(controller.signal).finally(() => {
      uploads.forEach(({ id }) => this.jobs.delete(id));
      this.scheduleJobs();
    });
    const job = { controller, result };
    uploads.forEach(({ id }) => this.jobs.set(id, job));
  }
}
