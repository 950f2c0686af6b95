import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoredUpload, Upload } from './types';

// A new version must migrate the keys of the older ones: a queued scan has no other copy.
const FORMAT_VERSION = 1;

function serializeUpload({
  remainingSeconds,
  retryAt,
  isExcludedFromBatches,
  ...storedUpload
}: Upload): string {
  return JSON.stringify(storedUpload satisfies StoredUpload);
}

/**
 * Stores each upload under its own key. Changes that arrive during a write form the next batch,
 * because on iOS every write replaces one file that holds all small values.
 */
export class UploadStorage {
  private readonly keyPrefix: string;
  /** By key. `null` removes the key. */
  private pendingWrites = new Map<string, Upload | null>();
  private lastFlush = Promise.resolve();
  private isDeleted = false;

  constructor(userId: string) {
    this.keyPrefix = `kastl.uploads.v${FORMAT_VERSION}.${userId}.`;
  }

  async loadUploads(): Promise<StoredUpload[]> {
    const entries = await AsyncStorage.multiGet(await this.listKeys());
    return entries.flatMap(([, value]) => (value ? [JSON.parse(value) as StoredUpload] : []));
  }

  stageWrite(uploadId: string, upload: Upload | null): void {
    this.pendingWrites.set(this.keyPrefix + uploadId, upload);
  }

  /** Resolves once all staged writes are stored. After a failure the next flush repeats them. */
  flushWrites(): Promise<void> {
    const flush = this.lastFlush.then(() => this.writeBatch());
    this.lastFlush = flush.catch(() => undefined);
    return flush;
  }

  /** Also ignores later writes. */
  async deleteUploads(): Promise<void> {
    this.isDeleted = true;
    await this.lastFlush;
    await AsyncStorage.multiRemove(await this.listKeys());
  }

  private async listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private async writeBatch(): Promise<void> {
    if (this.isDeleted) return;
    const batch = this.pendingWrites;
    this.pendingWrites = new Map();
    const entries: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const [key, upload] of batch) {
      if (upload) entries.push([key, serializeUpload(upload)]);
      else removedKeys.push(key);
    }
    try {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
      if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    } catch (error) {
      this.pendingWrites = new Map([...batch, ...this.pendingWrites]);
      throw error;
    }
  }
}
