import { randomBytes } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { SessionManager } from '@/lib/auth/sessionManager';
import { waitForDelay } from '@/lib/timing';
import { UploadQueue } from '@/lib/uploads/queue';
import type { UploadTarget } from '@/lib/uploads/types';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { createFakeServices } from '@dev/fakes/services';

export const PART_SIZE_BYTES = 1000;
export const FOUR_PARTS = { sizeBytes: 4 * PART_SIZE_BYTES };
export const FIRST_BACKOFF_MILLISECONDS = 2000;

/** Advances Jest's fake timers, then lets the requests that they started finish. */
export async function advanceTime(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await jest.advanceTimersByTimeAsync(0);
}

/** An upload queue without React, on a fake device and server. Requires fake timers. */
export class UploadQueueHarness {
  readonly server = new FakeApiServer();
  readonly services = createFakeServices(this.server);
  readonly sessionManager = new SessionManager(this.services, this.services.secureStorage);
  queue = this.createQueue();

  static async startHarness() {
    const harness = new UploadQueueHarness();
    harness.server.uploads.partSizeBytes = PART_SIZE_BYTES;
    await harness.sessionManager.startSession(harness.server.auth.issueTokens());
    await harness.queue.startQueue();
    return harness;
  }

  /** Like a kill, it discards whatever the old queue writes while it stops. */
  async restartApp(whileStopped = () => {}) {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    this.queue.stopQueue();
    await advanceTime();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries as [string, string][]);
    whileStopped();
    this.queue = this.createQueue();
    await this.queue.startQueue();
    await advanceTime();
  }

  async enqueueFile({
    name = 'Report.pdf',
    sizeBytes = PART_SIZE_BYTES,
    ...target
  }: { name?: string; sizeBytes?: number } & Partial<UploadTarget> = {}) {
    const content = randomBytes(sizeBytes);
    const files = this.services.setPickedFiles([{ name, content }]);
    const [id] = this.queue.enqueueFiles(files, { folderId: 'root', ...target }) as [string];
    await advanceTime();
    return { id, content };
  }

  async enqueueFiles(fileCount: number, sizeBytes = PART_SIZE_BYTES) {
    const files = Array.from({ length: fileCount }, (_, index) => ({
      name: `File ${index}.pdf`,
      content: randomBytes(sizeBytes),
    }));
    const ids = this.queue.enqueueFiles(this.services.setPickedFiles(files), { folderId: 'root' });
    await advanceTime();
    return ids;
  }

  /** Returns the function that makes the server reachable again. */
  disconnectServer() {
    return this.server.addInterceptor(() => Promise.reject(new TypeError('connection refused')));
  }

  /** The parts in flight share `bytesPerSecond`. */
  limitBandwidth(bytesPerSecond: number) {
    const sendPart = this.services.sendPart.bind(this.services);
    let inFlightCount = 0;
    this.services.sendPart = async (request) => {
      inFlightCount += 1;
      let sentBytes = 0;
      while (sentBytes < request.bytes.length && !request.signal.aborted) {
        request.onProgress(sentBytes);
        await waitForDelay(100);
        sentBytes += bytesPerSecond / 10 / inFlightCount;
      }
      inFlightCount -= 1;
      if (request.signal.aborted) throw new Error('part was aborted');
      return sendPart(request);
    };
  }

  getUpload(uploadId: string) {
    return this.queue.repository.getUpload(uploadId);
  }

  getUploadedContent(uploadId: string) {
    return this.server.uploads.contents.get(this.getUpload(uploadId)?.fileId ?? '');
  }

  listRequestedPartIndexes() {
    return this.server.listRequests(UPLOAD_ROUTES.part).map(({ path }) => Number(path.part_index));
  }

  private createQueue() {
    const { id: userId, rootFolderId } = this.server.auth.user;
    const api = this.sessionManager.createAccountApi(userId);
    return new UploadQueue({ userId, rootFolderId, api, services: this.services, onUploaded() {} });
  }
}
