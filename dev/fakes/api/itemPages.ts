import type { DriveItem } from '@/lib/drive/items';
import type { ItemPage } from '@/lib/drive/listings';
import { DEFAULT_SORTING, sortItems } from '@/lib/drive/sorting';

const DEFAULT_PAGE_SIZE = 100;

/** The cursor is the offset of the page. */
export function buildPage(items: DriveItem[], query: URLSearchParams): ItemPage {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function buildSortedPage(items: DriveItem[], query: URLSearchParams): ItemPage {
  return buildPage(sortItems(items, { ...DEFAULT_SORTING, ...Object.fromEntries(query) }), query);
}
