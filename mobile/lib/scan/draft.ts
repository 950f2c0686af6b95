import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ScanImage } from '@/lib/services/scan/types';

import { type Corners, WHOLE_PHOTO } from './geometry';
import { needsRetry, type ScanPage } from './pages';
import { buildPdf } from './pdf';
import { detectPage, importPhoto, renderPage, type ScanContext } from './processing';

/** The pages of an unsaved scan. It processes them in the background and owns their files. */
export class ScanDraft {
  readonly store = createStore<{ pages: ScanPage[] }>(() => ({ pages: [] }));
  private discardCount = 0;
  // Pages are rendered one at a time, which bounds memory.
  private renderQueue = Promise.resolve();

  constructor(
    private readonly context: ScanContext,
    restoredPages: ScanPage[] = [],
  ) {
    this.store.setState({ pages: restoredPages });
    restoredPages.forEach((page) => this.processPage(page));
  }

  get pages(): ScanPage[] {
    return this.store.getState().pages;
  }

  /** Resolves before the page's edges are detected, so that the next capture can start. */
  async capturePage(takePhoto: () => Promise<ScanImage>, replacedPageId?: string): Promise<void> {
    const { discardCount } = this;
    const page: ScanPage = {
      id: randomUUID(),
      photo: await importPhoto(this.context.images, await takePhoto()),
      corners: WHOLE_PHOTO,
      detectionState: 'pending',
      image: null,
      renderState: 'pending',
      rotationDegrees: 0,
    };
    if (discardCount === this.discardCount) {
      this.insertPage(page, replacedPageId);
      this.processPage(page);
    } else {
      this.deleteFiles(page.photo);
    }
  }

  cropPage(pageId: string, corners: Corners): void {
    this.updatePage(pageId, { corners, detectionState: 'manual' });
    this.scheduleRender(pageId);
  }

  rotatePage({ id, rotationDegrees }: ScanPage): void {
    this.updatePage(id, { rotationDegrees: (rotationDegrees + 90) % 360 });
  }

  movePage(fromIndex: number, toIndex: number): void {
    const pages = [...this.pages];
    pages.splice(toIndex, 0, ...pages.splice(fromIndex, 1));
    this.store.setState({ pages });
  }

  deletePage(pageId: string): void {
    const page = this.findPage(pageId);
    this.store.setState({ pages: this.pages.filter(({ id }) => id !== pageId) });
    this.deleteFiles(page?.photo, page?.image);
  }

  /** Deletes every page, including one that is still being captured. */
  discardPages(): void {
    this.discardCount += 1;
    this.pages.forEach(({ id }) => this.deletePage(id));
  }

  /** Processes again the pages that the server has not corrected. */
  retryPages(): void {
    this.pages.filter(needsRetry).forEach((page) => this.processPage(page));
  }

  async exportPdf(): Promise<Uint8Array> {
    const failedPages = this.pages.filter((page) => page.renderState === 'failed');
    failedPages.forEach(({ id }) => this.scheduleRender(id));
    while (this.pages.some((page) => page.renderState === 'pending')) await this.renderQueue;
    return buildPdf(this.pages, this.context.images);
  }

  private findPage(pageId?: string): ScanPage | undefined {
    return this.pages.find(({ id }) => id === pageId);
  }

  private insertPage(page: ScanPage, replacedPageId?: string): void {
    const replacedPage = this.findPage(replacedPageId);
    if (replacedPage) {
      this.updatePage(replacedPage.id, page);
      this.deleteFiles(replacedPage.photo, replacedPage.image);
    } else {
      this.store.setState({ pages: [...this.pages, page] });
    }
  }

  private updatePage(pageId: string, fields: Partial<ScanPage>): void {
    const pages = this.pages.map((page) => (page.id === pageId ? { ...page, ...fields } : page));
    this.store.setState({ pages });
  }

  private deleteFiles(...images: (ScanImage | null | undefined)[]): void {
    for (const image of images) if (image) this.context.images.deleteImage(image.uri);
  }

  private processPage(page: ScanPage): void {
    const needsDetection = ['pending', 'unavailable'].includes(page.detectionState);
    this.scheduleRender(page.id, needsDetection ? this.detectCorners(page) : undefined);
  }

  private async detectCorners({ id, photo }: ScanPage): Promise<void> {
    const detection = await detectPage(this.context, photo);
    if (this.findPage(id)?.detectionState !== 'manual') this.updatePage(id, detection);
  }

  private scheduleRender(pageId: string, detection?: Promise<void>): void {
    this.updatePage(pageId, { renderState: 'pending' });
    this.renderQueue = Promise.all([this.renderQueue, detection])
      .then(() => this.renderPendingPage(pageId))
      .catch(() => this.updatePage(pageId, { image: null, renderState: 'failed' }));
  }

  private async renderPendingPage(pageId: string): Promise<void> {
    const page = this.findPage(pageId);
    if (page?.renderState !== 'pending') return;
    const result = await renderPage(this.context, page);
    // The page can be cropped or deleted during the render.
    const isCurrent = this.findPage(pageId)?.corners === page.corners;
    if (isCurrent) this.updatePage(pageId, result);
    this.deleteFiles(isCurrent ? page.image : result.image);
  }
}
