import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ScanImageStore, Size } from '@/lib/services/scan/types';
import type { LocalCopyStore } from '@/lib/services/uploads/types';

import type { ScanPage, ScanTarget, UnsavedScan } from './pages';

const FORMAT_VERSION = 1;

/** The photo is the local copy that has the id of the page. */
interface StoredPage extends Pick<
  ScanPage,
  'id' | 'corners' | 'detectionState' | 'rotationDegrees'
> {
  photoSize: Size;
}

interface StoredScan extends ScanTarget {
  pages: StoredPage[];
}

function subtractPages<Page extends { id: string }>(
  pages: Page[],
  others: { id: string }[],
): Page[] {
  return pages.filter((page) => others.every(({ id }) => id !== page.id));
}

function serializePage({
  id,
  corners,
  detectionState,
  rotationDegrees,
  photo,
}: ScanPage): StoredPage {
  const photoSize = { width: photo.width, height: photo.height };
  return { id, corners, detectionState, rotationDegrees, photoSize };
}

/** Keeps one account's unsaved scan outside the cache, so that it outlasts an app kill. */
export class ScanStorage {
  private readonly key: string;
  /** Any other stored page belongs to a scan that could not be restored yet, and is kept. */
  private readonly ownPageIds = new Set<string>();
  private lastWrite = Promise.resolve();
  private isFinished = false;

  constructor(
    userId: string,
    private readonly localCopies: LocalCopyStore,
    private readonly images: ScanImageStore,
  ) {
    this.key = `kastl.scan.v${FORMAT_VERSION}.${userId}`;
  }

  /** Puts the photos back into the cache. The pages still have to be rendered. */
  async restoreScan(): Promise<UnsavedScan | null> {
    const storedScan = await this.readScan();
    if (!storedScan) return null;
    const pages: ScanPage[] = [];
    for (const { photoSize, ...fields } of storedScan.pages) {
      const info = await this.localCopies.getInfo(fields.id);
      if (!info) continue;
      const { buffer } = await this.localCopies.readRange(fields.id, 0, info.sizeBytes);
      const photo = { ...photoSize, uri: await this.images.writeImage(buffer) };
      pages.push({ ...fields, photo, image: null, renderState: 'pending' });
    }
    return pages.length > 0 ? { ...storedScan, pages } : null;
  }

  /** After a failure, the next call writes what is missing. */
  storeScan({ pages, ...target }: UnsavedScan): void {
    if (this.isFinished) return;
    pages.forEach(({ id }) => this.ownPageIds.add(id));
    this.scheduleWrite(() => this.writePages(pages, target));
  }

  /** Deletes the pages of a saved or discarded scan, and ignores later changes. */
  finishScan(): void {
    this.isFinished = true;
    this.scheduleWrite(() => this.writePages([]));
  }

  /** For a sign-out, at which the upload queue deletes the account's local copies. */
  deleteRecord(): void {
    this.scheduleWrite(() => AsyncStorage.removeItem(this.key));
  }

  private scheduleWrite(runWrite: () => Promise<void>): void {
    this.lastWrite = this.lastWrite.then(runWrite).catch(() => undefined);
  }

  private async readScan(): Promise<StoredScan | null> {
    const json = await AsyncStorage.getItem(this.key);
    return json ? (JSON.parse(json) as StoredScan) : null;
  }

  /** In this order, every stored page has its photo whenever the app is killed. */
  private async writePages(pages: ScanPage[], target?: ScanTarget): Promise<void> {
    const oldScan = await this.readScan();
    const oldPages = oldScan?.pages ?? [];
    for (const { id, photo } of subtractPages(pages, oldPages)) {
      await this.localCopies.writeBytes(id, new Uint8Array(await this.images.readImage(photo.uri)));
    }
    const newScan = {
      folderId: target?.folderId ?? oldScan?.folderId,
      name: target ? target.name : oldScan?.name,
      pages: [
        ...oldPages.filter(({ id }) => !this.ownPageIds.has(id)),
        ...pages.map(serializePage),
      ],
    };
    if (newScan.pages.length > 0) await AsyncStorage.setItem(this.key, JSON.stringify(newScan));
    else await AsyncStorage.removeItem(this.key);
    for (const { id } of subtractPages(oldPages, newScan.pages)) {
      await this.localCopies.deleteCopy(id);
    }
  }
}
