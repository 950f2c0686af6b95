import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ScanImageStore, Size } from '@/lib/services/scan/types';
import type { LocalCopyStore } from '@/lib/services/uploads/types';

import type { ScanPage, UnsavedScan } from './pages';

const FORMAT_VERSION = 1;

/** The photo is the local copy that has the id of the page. */
interface StoredPage extends Pick<
  ScanPage,
  'id' | 'corners' | 'detectionState' | 'rotationDegrees'
> {
  photoSize: Size;
}

interface StoredScan {
  folderId: string;
  pages: StoredPage[];
}

function subtractPages<Page extends { id: string }>(
  pages: Page[],
  others: { id: string }[],
): Page[] {
  return pages.filter((page) => others.every(({ id }) => id !== page.id));
}

function serializeScan({ folderId, pages }: UnsavedScan): string {
  const storedPages = pages.map(({ id, corners, detectionState, rotationDegrees, photo }) => {
    const photoSize = { width: photo.width, height: photo.height };
    return { id, corners, detectionState, rotationDegrees, photoSize };
  });
  return JSON.stringify({ folderId, pages: storedPages } satisfies StoredScan);
}

/** Keeps one account's unsaved scan outside the cache, so that it outlasts an app kill. */
export class ScanStorage {
  private readonly key: string;
  private lastWrite = Promise.resolve();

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

  /** A scan without pages is deleted. After a failure, the next call writes what is missing. */
  storeScan(scan: UnsavedScan): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.writeScan(scan)).catch(() => undefined);
    return this.lastWrite;
  }

  private async readScan(): Promise<StoredScan | null> {
    const json = await AsyncStorage.getItem(this.key);
    return json ? (JSON.parse(json) as StoredScan) : null;
  }

  /** In this order, every stored page has its photo whenever the app is killed. */
  private async writeScan(scan: UnsavedScan): Promise<void> {
    const { pages } = scan;
    const storedPages = (await this.readScan())?.pages ?? [];
    for (const { id, photo } of subtractPages(pages, storedPages)) {
      await this.localCopies.writeBytes(id, new Uint8Array(await this.images.readImage(photo.uri)));
    }
    if (pages.length > 0) await AsyncStorage.setItem(this.key, serializeScan(scan));
    else await AsyncStorage.removeItem(this.key);
    for (const { id } of subtractPages(storedPages, pages)) await this.localCopies.deleteCopy(id);
  }
}
